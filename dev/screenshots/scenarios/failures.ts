import type {ScreenshotPage} from '../ScreenshotPage';

/** React logs the error that the rendering scenario injects. */
export const INJECTED_ERROR_MESSAGE = 'injected rendering error';

async function captureExportFailure(app: ScreenshotPage) {
  await app.runControl(({services}) => {
    services.pdfRenderer.renderPdf = () =>
      new Promise((_, reject) => setTimeout(reject, 3_000));
  });
  await app.tap('days.title', 'tab');
  await app.tap('days.today');
  await app.tap('common.exportPdf');
  await app.capture('export-progress');
  await app.page.getByRole('alert').waitFor();
  await app.capture('export-failed');
  await app.tap('common.close');
}

async function captureReadFailure(app: ScreenshotPage) {
  await app.runControl(({runtime}) =>
    runtime.database.execute('ALTER TABLE pauses RENAME TO hidden'),
  );
  await app.tapText('Long Acre');
  await app.capture('read-failed');
  await app.runControl(({runtime}) =>
    runtime.database.execute('ALTER TABLE hidden RENAME TO pauses'),
  );
  await app.goBack();
  await app.goBack();
}

async function captureDatabaseFailure(app: ScreenshotPage) {
  await app.runControl(({runtime}) =>
    runtime.database.execute('ALTER TABLE tracker_state RENAME TO hidden'),
  );
  await app.page.waitForTimeout(1_000);
  await app.page.reload();
  await app.page.getByRole('alert').waitFor();
  await app.capture('database-recovery');
  await app.runControl(({runtime}) =>
    runtime.database.execute('ALTER TABLE hidden RENAME TO tracker_state'),
  );
  await app.tap('common.retry');
}

async function captureFullDisk(app: ScreenshotPage) {
  await app.tapText('Long Acre');
  await app.tap('operate.repeat.start');
  await app.runControl(({services, driveCycles, simulation}) => {
    services.sqlDatabase.setDiskFull(true);
    driveCycles(2);
    return simulation.skipAhead();
  });
  await app.capture('live-disk-full');
  await app.tap('live.end');
  await app.capture('save-failed');
  await app.tap('common.close');
}

async function captureRenderFailure(app: ScreenshotPage) {
  await app.runControl(({services}, message) => {
    services.KeepAwake = () => {
      throw new Error(message);
    };
  }, INJECTED_ERROR_MESSAGE);
  await app.runControl(({driveCycles, simulation}) => {
    driveCycles(1);
    return simulation.skipAhead();
  });
  await app.capture('render-recovery');
}

export async function captureFailures(app: ScreenshotPage) {
  await app.runControl(controls => controls.loadSampleData());
  await captureExportFailure(app);
  await captureReadFailure(app);
  await captureDatabaseFailure(app);
  await captureFullDisk(app);
  await captureRenderFailure(app);
}
