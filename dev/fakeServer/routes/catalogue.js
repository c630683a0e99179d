import { findAnalysis } from '../database';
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
  database.analyses.push(body);
  return body;
}

export const CATALOGUE_ROUTES = {
  'GET /catalogue': listAnalyses,
  'POST /lab/catalogue': createAnalysis,
  'GET /lab/catalogue/{code}': getAnalysis,
  'PUT /lab/catalogue/{code}': context =>
    Object.assign(getAnalysis(context), context.body),
};
