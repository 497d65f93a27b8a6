import type {ScreenshotPage} from '../ScreenshotPage';

async function captureSetup(app: ScreenshotPage) {
  await app.page.getByText(app.t('operate.repeat.here')).waitFor();
  await app.capture('operate');
  await app.tapText('Long Acre');
  await app.capture('same-job');
  await app.tap('common.cancel');
  await app.tap('operate.start');
  await app.capture('setup-previous-zone');
  await app.tap('setup.usePreviousZone');
  await app.tap('common.farm');
  await app.capture('setup-farms');
  await app.tapText('Oakridge Farm', 'radio');
  await app.tap('common.field');
  await app.tapText('Long Acre', 'radio');
  await app.tap('common.material');
  await app.capture('setup-material');
  await app.tap('common.cancel');
  await app.tap('operationForm.target.title');
  await app.tap('common.rate', 'radio');
  await app.fill('common.rate', '25');
  await app.capture('setup-target');
  await app.tap('common.done');
  await app.captureScrolled('setup');
  await app.tap('setup.confirm');
}

async function captureLive(app: ScreenshotPage) {
  await app.runControl(async ({simulation, driveCycles}) => {
    simulation.speedFactor = 1;
    driveCycles(12, {haulDistanceM: 3_000, stopDurationMs: 300_000});
    await simulation.skipAhead(360);
  });
  await app.capture('live');
  await app.tap('live.undo.button');
  await app.capture('live-undo');
  await app.tap('common.cancel');
  await app.tap('live.more');
  await app.capture('live-more');
  await app.tap('live.nextField.title');
  await app.tapText(`${app.t('common.field')} ${app.t('common.choose')}`);
  await app.tapText('Mill Meadow', 'radio');
  await app.capture('next-field');
  await app.goBack();
  await app.tap('live.more');
  await app.tap('live.editZone');
  await app.capture('zone-edit');
  await app.goBack();
  await app.runControl(({simulation}) => simulation.injectJump());
  await app.tap('diagnostics.title', 'tab');
  await app.capture('diagnostics');
  await app.tap('diagnostics.clearLog');
  await app.capture('diagnostics-clear');
  await app.tap('common.cancel');
  await app.tap('operate.tab', 'tab');
}

async function captureFindings(app: ScreenshotPage) {
  await app.runControl(async ({simulation, driveCycles}) => {
    const site = {haulDistanceM: 3_000, stopDurationMs: 200_000};
    driveCycles(1, {...site, hasDriveThrough: true});
    driveCycles(1, {...site, endsInZone: false});
    await simulation.skipAhead();
  });
  await app.capture('live-finding');
  await app.tapText(app.t('live.findings.notice', {count: 1}));
  await app.capture('live-finding-dialog');
  await app.tap('common.close');
  await app.tap('live.end');
  await app.captureScrolled('review');
  await app.tap('review.continueCounting');
}

async function captureInterruptions(app: ScreenshotPage) {
  await app.runControl(({runtime}) => runtime.tracker.setPaused(true));
  await app.capture('live-paused');
  await app.runControl(({simulation}) => simulation.advanceSeconds(1_800));
  await app.tap('live.resumeCounting');
  await app.runControl(controls =>
    controls.setPermissions({location: 'blocked'}),
  );
  await app.capture('live-permission-lost');
  await app.runControl(async ({setPermissions, simulation}) => {
    await setPermissions({location: 'granted'});
    simulation.isFeedStopped = true;
    await simulation.advanceSeconds(1_500);
  });
  await app.capture('live-no-gps');
  await app.runControl(({simulation}) => {
    simulation.isFeedStopped = false;
    return simulation.advanceSeconds(30);
  });
  await app.tap('live.end');
  await app.captureScrolled('review-warnings');
  await app.goBack();
  await app.captureScrolled('operate-unchecked');
  await app.tap('review.title');
  await app.tap('common.save');
  await app.captureScrolled('detail-corrected');
}

async function captureZoneSuggestion(app: ScreenshotPage) {
  await app.goBack();
  await app.tapText('Long Acre');
  await app.tap('operate.repeat.start');
  await app.runControl(({simulation, driveCycles}) => {
    driveCycles(4, {stopOffsetM: 40, stopDurationMs: 200_000});
    driveCycles(3, {
      stopOffsetM: 60,
      stopDurationMs: 200_000,
      endsInZone: false,
    });
    return simulation.skipAhead();
  });
  await app.tapText(app.t('live.findings.notice', {count: 2}));
  await app.capture('live-zone-suggestion');
  await app.tap('common.close');
  await app.tap('live.end');
  await app.tap('review.finding.add.reverse');
  await app.captureScrolled('review-added-loads');
}

export async function captureCounting(app: ScreenshotPage) {
  await app.runControl(controls => controls.loadSampleData());
  await captureSetup(app);
  await captureLive(app);
  await captureFindings(app);
  await captureInterruptions(app);
  await captureZoneSuggestion(app);
}
