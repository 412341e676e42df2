// The functions' dev entry. It is bundled into the stack's folder, as functions/index.js.

import { dirname } from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { toInstant } from '../../domain/time';
import { createFunctions } from '../../functions/src/createFunctions';
import { firebaseServices } from '../../functions/src/dependencies';
import { createSmsGateway } from '../../functions/src/senders/smsGateway';
import { createSmtpSender } from '../../functions/src/senders/smtp';
import { LOCAL_GATEWAY, localSmtp } from './localMail';
import { createFakePushSender } from './pushSender';
import { sharedStateIn } from './sharedState';

const state = sharedStateIn(dirname(__dirname));

const { sweep, ...functions } = createFunctions(() => {
  const { siteUrl, smtpPort, mapboxToken } = state.settings();
  return {
    ...firebaseServices(initializeApp()),
    clock: state.clock,
    log: logger,
    sms: createSmsGateway(localSmtp(smtpPort), LOCAL_GATEWAY),
    mail: createSmtpSender(localSmtp(smtpPort)),
    push: createFakePushSender(state),
    siteUrl,
    mapboxToken,
  };
});

export = {
  ...functions,
  // The emulator never fires a schedule, so the stack's timer asks for each sweep.
  sweep: onRequest(async (_request, response) => {
    await sweep.run({ scheduleTime: toInstant(state.clock.now()) });
    response.end();
  }),
};
