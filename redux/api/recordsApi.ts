import {miniSerializeError, type SerializedError} from '@reduxjs/toolkit';
import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import {readMasterData} from '../../database/masterDataQueries';
import {
  hasVehicleOperations,
  listLatestDays,
  listUnbilledTotals,
} from '../../database/operationQueries';
import {findOperationRecord} from '../../database/operationRecords';
import {
  listEndedOperations,
  listRecentOperations,
  type OperationFilter,
} from '../../database/operationRepository';
import type {LocalDate} from '../../models/localDate';
import type {OperationGroup} from '../../models/totals';
import {isBackupOverdue} from '../../reports/backup/backupReminder';
import type {AppDependencies} from '../store/store';

const DAYS_PER_PAGE = 30;
const RECENT_OPERATION_COUNT = 100;
export const VISIBLE_LOG_ENTRY_COUNT = 500;

const TAGS = ['Vehicle', 'Farm', 'Operation'] as const;
export type RecordTag = (typeof TAGS)[number];

/** Adapts a function that reads records to RTK Query's result format. */
function toQueryFn<Result, Argument = void>(
  readRecords: (
    dependencies: AppDependencies,
    argument: Argument,
  ) => Promise<Result>,
) {
  return async (argument: NoInfer<Argument>, {extra}: BaseQueryApi) => {
    try {
      return {data: await readRecords(extra as AppDependencies, argument)};
    } catch (error) {
      return {error: miniSerializeError(error)};
    }
  };
}

/** Reads stored records. The thunks in redux/actions/ write them. */
export const recordsApi = createApi({
  reducerPath: 'records',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: TAGS,
  endpoints: build => ({
    /** Vehicles, farms and fields are few, so every screen shares one copy. */
    getMasterData: build.query({
      providesTags: ['Vehicle', 'Farm'],
      queryFn: toQueryFn(({database}) => readMasterData(database)),
    }),
    hasVehicleOperations: build.query({
      providesTags: ['Operation'],
      queryFn: toQueryFn(({database}, vehicleId: string) =>
        hasVehicleOperations(database, vehicleId),
      ),
    }),
    getOperationRecord: build.query({
      providesTags: ['Operation'],
      queryFn: toQueryFn(({database}, operationId: string) =>
        findOperationRecord(database, operationId),
      ),
    }),
    listOperations: build.query({
      providesTags: ['Operation'],
      queryFn: toQueryFn(({database}, filter: OperationFilter) =>
        listEndedOperations(database, filter),
      ),
    }),
    listRecentOperations: build.query({
      providesTags: ['Operation'],
      queryFn: toQueryFn(({database}) =>
        listRecentOperations(database, RECENT_OPERATION_COUNT),
      ),
    }),
    listUnbilledTotals: build.query({
      providesTags: ['Operation'],
      queryFn: toQueryFn(({database}) => listUnbilledTotals(database)),
    }),
    listDays: build.infiniteQuery<OperationGroup[], void, LocalDate>({
      providesTags: ['Operation'],
      infiniteQueryOptions: {
        initialPageParam: '9999-12-31',
        getNextPageParam: days => days[DAYS_PER_PAGE - 1]?.key,
      },
      queryFn: toQueryFn(({database}, {pageParam}: {pageParam: LocalDate}) =>
        listLatestDays(database, pageParam, DAYS_PER_PAGE),
      ),
    }),
    isBackupOverdue: build.query({
      providesTags: ['Operation'],
      queryFn: toQueryFn(({database, services}, lastBackupAt: number | null) =>
        isBackupOverdue(database, lastBackupAt, services.clock.now()),
      ),
    }),
    readGpsLog: build.query({
      providesTags: ['Operation'],
      queryFn: toQueryFn(({tracker}) =>
        tracker.readLog(VISIBLE_LOG_ENTRY_COUNT),
      ),
    }),
  }),
});

interface QueryState<Data> {
  data?: Data;
  currentData?: Data;
  isError: boolean;
}

function omitFetchStatus<Data>({data, currentData, isError}: QueryState<Data>) {
  return {data, currentData, isError};
}

// Every write refetches the queries of the tabs, which stay mounted. Without the
// fetch status in its result, a tab renders only if its records changed.

export const useGetMasterDataQuery = () =>
  recordsApi.useGetMasterDataQuery(undefined, {
    selectFromResult: omitFetchStatus,
  });

export const useListDaysInfiniteQuery = () =>
  recordsApi.useListDaysInfiniteQuery(undefined, {
    selectFromResult: omitFetchStatus,
  });

export const useListOperationsQuery = (filter: OperationFilter) =>
  recordsApi.useListOperationsQuery(filter, {
    selectFromResult: omitFetchStatus,
  });

export const useListRecentOperationsQuery = () =>
  recordsApi.useListRecentOperationsQuery(undefined, {
    selectFromResult: omitFetchStatus,
  });

export const useListUnbilledTotalsQuery = () =>
  recordsApi.useListUnbilledTotalsQuery(undefined, {
    selectFromResult: omitFetchStatus,
  });

export const {
  useGetOperationRecordQuery,
  useHasVehicleOperationsQuery,
  useIsBackupOverdueQuery,
  useReadGpsLogQuery,
} = recordsApi;
