import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

/** Resolves to whether a map may be shown. One without a token crashes Android. */
export type StartMapbox = () => Promise<boolean>;

async function start(token: string | undefined): Promise<boolean> {
  if (!token) return false;
  await setAccessToken(token);
  // After the token, because Android builds a map to do this.
  setTelemetryEnabled(false);
  return true;
}

/** Mapbox starts with the first map, so a launch in the background does not pay for it. */
export function createMapboxStarter(token: string | undefined): StartMapbox {
  let started: Promise<boolean> | undefined;
  return () => {
    started ??= start(token).catch(() => false);
    return started;
  };
}
