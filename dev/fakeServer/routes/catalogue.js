import { randomUUID } from 'node:crypto';
import { findAnalysis, updateVersioned } from '../database';
import { Refusal, requireFound } from '../responses';

function listAnalyses({ database, user }) {
  const items = database.analyses.filter(
    analysis => analysis.active || user.role === 'lab',
  );
  return { items };
}

function getAnalysis({ database, id: code }) {
  return requireFound(findAnalysis(database, code), 'analysis');
}

function createAnalysis({ database, body }) {
  if (findAnalysis(database, body.code)) {
    const reason = `Another analysis already has the code ${body.code}.`;
    throw new Refusal(409, 'analysis_exists', reason);
  }
  const analysis = { ...body, version: randomUUID() };
  database.analyses.push(analysis);
  return analysis;
}

export const CATALOGUE_ROUTES = {
  'GET /catalogue': listAnalyses,
  'POST /lab/catalogue': createAnalysis,
  'GET /lab/catalogue/{code}': getAnalysis,
  'PUT /lab/catalogue/{code}': context =>
    updateVersioned(getAnalysis(context), context.body, 'analysis_changed'),
};
