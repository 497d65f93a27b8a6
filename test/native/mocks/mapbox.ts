import type * as Library from '@rnmapbox/maps';
import type {ComponentProps, ElementType, ReactNode} from 'react';
import {mockFunction} from './mockFunction';

type Api = typeof Library;

/** Records its props and renders its children. */
function mockComponent<Component extends ElementType>() {
  return mockFunction<(props: ComponentProps<Component>) => ReactNode>(
    (props: {children?: ReactNode}) => props.children,
  );
}

export const mapbox = {
  StyleURL: {Satellite: 'mapbox://styles/mapbox/satellite-v9'},
  setAccessToken: mockFunction<Api['setAccessToken']>(async token => token),
  setTelemetryEnabled: mockFunction<Api['setTelemetryEnabled']>(),
  MapView: mockComponent<Api['MapView']>(),
  Camera: mockComponent<Api['Camera']>(),
  ShapeSource: mockComponent<Api['ShapeSource']>(),
  FillLayer: mockComponent<Api['FillLayer']>(),
  LineLayer: mockComponent<Api['LineLayer']>(),
  CircleLayer: mockComponent<Api['CircleLayer']>(),
};
