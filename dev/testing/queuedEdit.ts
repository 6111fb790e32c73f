import { advanceTime, pressButtons } from './actions';
import { buildPrediction } from './builders';
import { renderApp } from './renderApp';

export const SAVE = 'POST /predictions/batch';
export const SAVED_RESULT = { savedPredictions: [buildPrediction(1, 0)], rejected: [] };

/** Predicts Japan 1–0 Spain and waits for the autosave. */
export async function makeEdit({ isOffline = false, responses = {} } = {}) {
  const phone = await renderApp({
    isSignedIn: true,
    link: 'predict',
    responses: { [SAVE]: SAVED_RESULT, ...responses },
  });
  await phone.setConnected(!isOffline);
  await pressButtons('Increase: Japan');
  await advanceTime(1000);
  return phone;
}
