import type {ScreenshotPage} from '../ScreenshotPage';

async function captureOnboarding(app: ScreenshotPage) {
  await app.page.getByText(app.t('permissions.onboarding.title')).waitFor();
  await app.capture('onboarding');
  await app.runControl(controls =>
    controls.setPermissions({
      location: 'granted',
      backgroundLocation: 'blocked',
      isLocationPrecise: false,
    }),
  );
  await app.capture('onboarding-blocked');
  await app.tap('permissions.onboarding.skip');
}

async function captureEmptyTabs(app: ScreenshotPage) {
  for (const tab of ['days', 'vehicles', 'farms', 'diagnostics'] as const) {
    await app.tap(`${tab}.title`, 'tab');
    await app.capture(`${tab}-empty`);
  }
  await app.tap('operate.tab', 'tab');
  await app.capture('operate-empty');
}

async function captureNewVehicle(app: ScreenshotPage) {
  await app.tap('vehicles.add');
  await app.capture('vehicle-new');
  await app.fill('vehicles.form.make', 'Zunhammer');
  await app.fill('vehicles.form.plate', 'AB-123');
  await app.tap('operationForm.capacity');
  await app.fill('common.quantity', '18 m3');
  await app.tap('common.done');
  await app.capture('capacity-invalid');
  await app.fill('common.quantity', '18,5');
  await app.tap('common.done');
  await app.goBack();
  await app.capture('discard-question');
  await app.tap('common.discard.cancel');
  await app.tap('common.save');
  await app.capture('operate-one-vehicle');
}

async function captureFirstSetup(app: ScreenshotPage) {
  await app.tap('operate.start');
  await app.capture('permission-missing');
  await app.tap('permissions.setUp');
  await app.runControl(controls => {
    controls.simulation.isFeedStopped = true;
    return controls.setPermissions({
      backgroundLocation: 'granted',
      isLocationPrecise: true,
    });
  });
  await app.capture('permissions');
  await app.tap('common.done');
  await app.tap('operate.start');
  await app.capture('setup-no-fix');
  await app.runControl(({simulation}) => (simulation.isFeedStopped = false));
  await app.tap('common.farm');
  await app.fill('farms.farmName', 'Oakridge Farm');
  await app.capture('setup-new-farm');
  await app.tap('common.done');
  await app.tap('common.field');
  await app.tap('common.done');
  await app.capture('setup-new-field-invalid');
  await app.tap('common.cancel');
  await app.tap('setup.confirm');
}

export async function captureFirstLaunch(app: ScreenshotPage) {
  await captureOnboarding(app);
  await captureEmptyTabs(app);
  await captureNewVehicle(app);
  await captureFirstSetup(app);
  await app.runControl(({simulation}) => simulation.advanceSeconds(90));
  await app.capture('live-no-loads');
  await app.tap('live.end');
  await app.capture('review-no-loads');
  await app.tap('review.increase');
  await app.captureScrolled('review-reason-missing');
}
