import express, { type ErrorRequestHandler, type Router } from 'express';
import * as yup from 'yup';
import { readInput } from '../../domain/fields';
import { Refusal } from '../../domain/refusal';
import { toInstant } from '../../domain/time';
import type { SharedState } from '../server/sharedState';
import { SMTP_FAULTS, type Catcher } from './catcher';
import type { Sweeper } from './sweeper';

const MINUTES_IN_A_YEAR = 365 * 24 * 60;

const jumpSchema = yup.object({
  advanceMinutes: yup.number().min(0).max(MINUTES_IN_A_YEAR).required(),
});

const faultsSchema = yup.object({
  smtp: yup.string().oneOf(SMTP_FAULTS),
  push: yup.string().oneOf(['ok', 'fail'] as const),
});

export type Faults = yup.InferType<typeof faultsSchema>;

const explainRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof Refusal) response.status(400).json({ error: error.message });
  else next(error);
};

export function devControls(state: SharedState, catcher: Catcher, sweeper: Sweeper): Router {
  const time = (): { now: string } => ({ now: toInstant(state.clock.now()) });

  return express
    .Router()
    .get('/dev/clock', (_request, response) => response.json(time()))
    .post('/dev/clock', express.json(), async (request, response) => {
      await sweeper.advance(readInput(jumpSchema, request.body).advanceMinutes);
      response.json(time());
    })
    .get('/dev/messages', (_request, response) => response.json(state.messages()))
    .post('/dev/faults', express.json(), (request, response) => {
      const { smtp, push } = readInput(faultsSchema, request.body);
      if (smtp) catcher.setFault(smtp);
      if (push) state.saveSettings({ ...state.settings(), push });
      response.json({});
    })
    .use(explainRefusal);
}
