import {useState} from 'react';
import {useLocalization} from '../../redux/hooks/hooks';
import {
  createLoadCountField,
  createReasonField,
} from '../../utils/forms/reviewForm';

export type ReviewForm = ReturnType<typeof useReviewForm>;

/** The count and reason that the user enters on top of `storedCount`. */
export function useReviewForm(storedCount: number) {
  const localization = useLocalization();
  const [countText, setCountText] = useState(String(storedCount));
  const [reason, setReason] = useState('');
  const [baseCount, setBaseCount] = useState(storedCount);
  const parsedCount = createLoadCountField(localization, 0).safeParse(
    countText,
  );
  const finalCount = parsedCount.data ?? baseCount;

  // Resolving a finding changes the stored count; the user's difference is kept.
  if (baseCount !== storedCount) {
    setBaseCount(storedCount);
    setCountText(String(Math.max(0, storedCount + finalCount - baseCount)));
  }

  const isCountChanged = finalCount !== storedCount;
  const countError = parsedCount.error?.issues[0]?.message;
  const reasonError = isCountChanged
    ? createReasonField(localization).safeParse(reason).error?.issues[0]
        ?.message
    : undefined;

  return {
    countText,
    setCountText,
    countError,
    finalCount,
    isCountChanged,
    reason,
    setReason,
    reasonError,
    isValid: !countError && !reasonError,
  };
}
