import type {ScreenshotPage} from '../ScreenshotPage';

/** Any image stands in for a photo. */
const PHOTO_PATH =
  'ios/Tallygate/Images.xcassets/AppIcon.appiconset/AppIcon.png';

async function captureDays(app: ScreenshotPage) {
  await app.tap('days.title', 'tab');
  await app.captureScrolled('days');
  await app.tap('days.enterByHand');
  await app.captureScrolled('manual-operation');
  await app.tap('common.save');
  await app.capture('detail-manual');
  await app.tap('detail.delete.button');
  await app.tap('common.delete');
  await app.tap('days.today');
  await app.capture('daily-overview');
  await app.tapText('Long Acre');
  await app.captureScrolled('detail', 640);
  await app.tap('detail.event.exit');
  await app.capture('detail-qr-code');
  await app.tap('common.close');
  await app.tap('detail.editDetails');
  await app.capture('operation-edit');
  await app.goBack();
  await app.tap('detail.delete.button');
  await app.capture('detail-delete');
  await app.tap('common.cancel');
  await app.goBack();
  await app.goBack();
}

async function captureStatement(app: ScreenshotPage) {
  await app.tap('statement.title');
  await app.tap('statement.setPrice');
  await app.fill('common.amount', '62');
  await app.capture('statement-price');
  await app.tap('common.done');
  await app.captureScrolled('statement', 520);
  await app.tap('statement.markBilled.button');
  await app.capture('statement-mark-billed');
  await app.tap('statement.markBilled.confirm');
  await app.tap('statement.periods.custom', 'radio');
  await app.capture('statement-billed');
  await app.tapText('Long Acre');
  await app.tap('detail.editCount');
  await app.capture('detail-edit-billed');
  await app.tap('common.cancel');
  await app.goBack();
  await app.tapText('Oakridge Farm');
  await app.tap('statement.allFarms', 'radio');
  await app.capture('statement-all-farms');
  await app.tap('statement.allFarms');
  await app.tapText('Hollow Lane', 'radio');
  await app.tap('statement.periods.lastMonth', 'radio');
  await app.capture('statement-empty');
  await app.goBack();
}

async function captureVehicles(app: ScreenshotPage) {
  await app.tap('vehicles.title', 'tab');
  await app.capture('vehicles');
  await app.tapText('Claas');
  await app.pickFile('vehicles.photo.library', PHOTO_PATH);
  await app.capture('vehicle-photo');
  await app.tap('vehicles.delete.button');
  await app.capture('vehicle-delete');
  await app.tap('common.delete');
  await app.tapText('Zunhammer');
  await app.captureScrolled('vehicle-edit');
  await app.goBack();
  await app.tapText(app.t('vehicles.archived.link', {archivedCount: 1}));
  await app.capture('vehicles-archived');
  await app.goBack();
}

async function captureFarms(app: ScreenshotPage) {
  await app.tap('farms.title', 'tab');
  await app.capture('farms');
  await app.tapText('Oakridge Farm');
  await app.capture('farm');
  await app.tapText('Long Acre');
  await app.capture('field-edit');
  await app.tap('farms.deleteField.button');
  await app.capture('field-delete');
  await app.tap('common.cancel');
  await app.goBack();
  await app.tap('farms.editFarm');
  await app.capture('farm-edit');
  await app.tap('farms.deleteFarm.button');
  await app.capture('farm-delete');
  await app.tap('common.cancel');
  await app.goBack();
  await app.goBack();
}

async function captureSettings(app: ScreenshotPage) {
  await app.tap('operate.tab', 'tab');
  await app.tap('settings.title');
  await app.captureScrolled('settings');
  await app.tap('settings.business.title');
  await app.capture('settings-business');
  await app.tap('common.cancel');
  await app.tap('settings.language');
  await app.capture('settings-language');
  await app.tap('common.cancel');
  await app.tap('settings.privacy.title');
  await app.capture('privacy');
  await app.goBack();
}

async function captureRestore(app: ScreenshotPage) {
  const {page} = app;
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tap('backup.create'),
  ]);
  await app.goBack();
  await app.tap('days.title', 'tab');
  await app.capture('days-backed-up');
  await Promise.all([
    page.waitForEvent('load'),
    app.runControl(controls => {
      void controls.resetDevice();
    }),
  ]);
  await app.tap('permissions.onboarding.skip');
  await app.tap('settings.title');
  await app.tap('backup.restore.title');
  await app.capture('restore');
  await app.pickFile('backup.restore.pick', 'package.json');
  await app.capture('restore-wrong-file');
  await app.pickFile('backup.restore.pick', await download.path());
  await page.getByText(app.t('backup.preview.createdAt')).waitFor();
  await app.capture('restore-preview');
  await app.tap('backup.restore.confirm');
  await page.getByText(app.t('backup.restore.doneTitle')).waitFor();
  await app.capture('restore-done');
}

export async function captureOffice(app: ScreenshotPage) {
  await app.runControl(controls => controls.loadSampleData());
  await captureDays(app);
  await captureStatement(app);
  await captureVehicles(app);
  await captureFarms(app);
  await captureSettings(app);
  await captureRestore(app);
}
