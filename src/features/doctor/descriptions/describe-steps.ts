import type { Diagnosis, FixStep } from '@media-control/services/rules/doctor/diagnosis';

import type { I18n } from '@/i18n/create-i18n';

type StepEffect =
  Exclude<FixStep['action'], 'removeFromQueue'> | 'delete' | 'untrack' | 'markFailed' | 'blocklist' | 'redownload';

export interface ServiceNames {
  client: string;
  manager: string;
}

export interface StepDescription {
  /** The index in `Diagnosis.steps`. */
  stepIndex: number;
  title: string;
  detail: string;
  /** Whether `detail` warns that a server may delete data that the fix does not ask it to. */
  isWarning: boolean;
}

/** A manager removes and blocklists in one request, and the user is told of each effect. */
function listEffects(step: FixStep, { cause, subject }: Diagnosis): StepEffect[] {
  // NZBGet retries such a job by discarding its files.
  if (step.action === 'retry' && cause === 'missingArticles') {
    return ['redownload'];
  }
  if (step.action !== 'removeFromQueue') {
    return [step.action];
  }
  // Blocklisting marks a download as failed, so the manager's "Remove Failed" setting applies to it once it is complete.
  if (step.shouldBlocklist && subject?.progress === 1) {
    return ['markFailed', 'blocklist'];
  }
  const removal = step.shouldDeleteFiles ? 'delete' : 'untrack';
  return step.shouldBlocklist ? [removal, 'blocklist'] : [removal];
}

export function describeSteps(diagnosis: Diagnosis, names: ServiceNames, i18n: I18n): StepDescription[] {
  const { sizeBytes = 0, progress = 0 } = diagnosis.subject ?? {};
  return diagnosis.steps.flatMap((step, stepIndex) => {
    const values = {
      ...names,
      count: diagnosis.downloadIds.length,
      size: i18n.formatBytes(sizeBytes * progress),
      extent: progress < 1 ? 'partial' : 'complete',
      category: step.action === 'setCategory' ? step.category : '',
    };
    return listEffects(step, diagnosis).map((effect) => ({
      stepIndex,
      title: i18n.formatMessage(`doctor.step.${effect}.title`, values),
      detail: i18n.formatMessage(`doctor.step.${effect}.detail`, values),
      isWarning: effect === 'markFailed' || effect === 'redownload',
    }));
  });
}

/** The fix in a few words. A replacement is named after its search, and any other fix after its first step. */
export function summariseFix({ steps }: Diagnosis, { formatMessage }: I18n): string {
  const mainStep = steps.find(({ action }) => action === 'searchAgain') ?? steps[0];
  return formatMessage(`doctor.fix.${mainStep?.action ?? 'none'}`);
}
