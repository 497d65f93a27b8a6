import {screen} from '@testing-library/react-native';
import {FRESH_INSTALL_PERMISSIONS} from '../../dev/fakes/FakePermissionService';
import type {PermissionState} from '../../models/permissions';
import {buildRecord} from '../builders';
import {renderApp, renderLiveOperation} from './renderApp';
import {getControl, setAppState, tap} from './userActions';

function renderOnboarding(
  permissions: Partial<PermissionState> = FRESH_INSTALL_PERMISSIONS,
) {
  return renderApp({
    settings: {hasCompletedOnboarding: false},
    prepareDevice: device => device.permissionService.setState(permissions),
  });
}

describe('onboarding', () => {
  test('offers background location only after foreground location', async () => {
    await renderOnboarding();
    expect(getControl('Allow: Location “Always”')).toBeDisabled();

    await tap('Allow: Location');

    expect(getControl('Allow: Location “Always”')).toBeEnabled();
  });

  test('leads to Operate', async () => {
    await renderOnboarding();

    await tap('Allow: Location', 'Allow: Location “Always”', 'Continue');

    expect(getControl('Start Operation')).toBeVisible();
  });

  test('offers a denied permission again', async () => {
    const app = await renderOnboarding();
    app.permissionService.requestResult = 'denied';

    await tap('Allow: Notifications');

    expect(getControl('Allow: Notifications')).toBeEnabled();
  });

  test('links a blocked permission to the system settings', async () => {
    const app = await renderOnboarding();
    app.permissionService.requestResult = 'blocked';

    await tap('Allow: Location', 'Allow in the phone’s settings: Location');

    expect(app.permissionService.openedPages).toEqual(['location']);
  });

  test('links switched-off location services to their settings page', async () => {
    const app = await renderOnboarding({isLocationEnabled: false});

    await tap('Open settings');

    expect(app.permissionService.openedPages).toEqual(['locationServices']);
  });

  test('reports approximate location', async () => {
    await renderOnboarding({isLocationPrecise: false});

    expect(screen.getByText('Location is only approximate')).toBeVisible();
  });

  test('omits the battery card on a platform without the exemption', async () => {
    await renderOnboarding({batteryExemption: 'unavailable'});

    expect(screen.queryByText('Battery')).toBeNull();
  });
});

describe('without background location', () => {
  const renderWithoutPermission = () =>
    renderApp({
      records: [buildRecord(3)],
      prepareDevice: device =>
        device.permissionService.setState({backgroundLocation: 'denied'}),
    });

  test('Start Operation explains what is missing', async () => {
    await renderWithoutPermission();

    await tap('Start Operation');

    expect(screen.getByText('Location is not set to “Always”')).toBeVisible();
    expect(screen.queryByText('Set the zone')).toBeNull();
  });

  test('records stay readable', async () => {
    await renderWithoutPermission();

    await tap('Days', 'Today');

    expect(screen.getByLabelText('Loads: 3')).toBeVisible();
  });
});

describe('after a downgrade during an operation', () => {
  async function renderDowngradedOperation() {
    const app = await renderLiveOperation();
    await app.driveCycles(1);
    app.permissionService.setState({backgroundLocation: 'blocked'});
    await setAppState('active');
    return app;
  }

  test('the banner links to the system settings', async () => {
    const app = await renderDowngradedOperation();

    await tap('Open settings');

    expect(screen.getByText(/Your 1 load is saved/)).toBeVisible();
    expect(app.permissionService.openedPages).toEqual(['backgroundLocation']);
  });

  test('other tabs say that counting has stopped', async () => {
    await renderDowngradedOperation();

    await tap('Days');

    expect(screen.getByText('Not counting · 1 load')).toBeVisible();
  });

  test('counting resumes when the user returns with the permission', async () => {
    const app = await renderDowngradedOperation();

    app.permissionService.setState({backgroundLocation: 'granted'});
    await setAppState('active');
    await app.driveCycles(1);

    expect(screen.getByTestId('live-count')).toHaveTextContent('2');
  });
});
