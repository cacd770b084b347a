import { MEDICAL_DISCLAIMER } from '../language-model/medicalSafety.js';
import { explainProgram, formatProgramTitle } from './explainProgram.js';
import { listRuleExercises } from './listRuleExercises.js';
import { reviseWeekTemplate } from './reviseWeekTemplate.js';
import { buildWeekTemplate } from './rules/buildWeekTemplate.js';
import { expandProgram } from './rules/expandProgram.js';

/** Resolves to the ProgramDesign for a ProgramDesignRequest. `options` go to `generateReply`. */
export async function designProgram(dependencies, request, options) {
  const catalog = await listRuleExercises(dependencies.database);
  const draft = buildWeekTemplate(request, catalog);
  const shouldRevise = request.shouldUseModel && Boolean(dependencies.languageModel);
  const { weekTemplate, revisionText, isSample } = shouldRevise
    ? await reviseWeekTemplate(dependencies, { draft, request, catalog }, options)
    : { weekTemplate: draft, isSample: false };

  return {
    title: formatProgramTitle(request),
    weeks: request.weeks,
    daysPerWeek: request.daysPerWeek,
    days: expandProgram(weekTemplate, request),
    reasoning: explainProgram(request, revisionText),
    method: shouldRevise ? 'model' : 'rules',
    isSample,
    disclaimer: MEDICAL_DISCLAIMER,
  };
}
