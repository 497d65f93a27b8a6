import assert from 'node:assert/strict';
import {PLATFORMS} from '../native/reactNativeCli';
import {buildReleaseBundle, isDevelopmentSource} from '../native/releaseBundle';

for (const platform of PLATFORMS) {
  const {bytecodePath, bytecodeSizeBytes, sourcePaths} =
    buildReleaseBundle(platform);

  const developmentPaths = sourcePaths.filter(isDevelopmentSource);
  assert(
    developmentPaths.length === 0,
    `The ${platform} bundle contains development code: ${developmentPaths.join(', ')}`,
  );

  const sizeMb = (bytecodeSizeBytes / 1e6).toFixed(2);
  console.log(`${bytecodePath}: ${sizeMb} MB, ${sourcePaths.length} modules`);
}
