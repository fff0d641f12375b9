import { z } from '@media-control/tree-shaken/zod';
import type { UseFormReturn } from 'react-hook-form';

import type { RoutingRule } from '@/database/schema/routing-rules';

import type { TargetResolution } from '../match-rules';
import { createTargetChoice, type TargetChoice } from '../target-choice';

export const MAX_NAME_LENGTH = 40;
export const YEAR_RANGE = { min: 1900, max: 2100 };

const yearTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/)
  .transform((text) => (text === '' ? null : Number(text)))
  .pipe(z.number().min(YEAR_RANGE.min).max(YEAR_RANGE.max).nullable());

export const ruleFormSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  mediaType: z.enum(['movie', 'tv']),
  genreId: z.union([z.number(), z.literal('anime')]).nullable(),
  language: z.string().nullable(),
  minYear: yearTextSchema,
  serviceId: z.string(),
  target: z
    .custom<TargetChoice | null>()
    .pipe(z.object({ serverId: z.number(), qualityProfileId: z.number().nullable() })),
});

export type RuleFormInput = z.input<typeof ruleFormSchema>;

export type RuleFormOutput = z.output<typeof ruleFormSchema>;

export type RuleForm = UseFormReturn<RuleFormInput, unknown, RuleFormOutput>;

export const NEW_RULE_INPUT: Omit<RuleFormInput, 'serviceId'> = {
  name: '',
  mediaType: 'movie',
  genreId: null,
  language: null,
  minYear: '',
  target: null,
};

/** Leaves out the part of the target that no longer exists, so that saving the rule repairs it. */
export function createRuleInput(rule: RoutingRule, resolutionKind: TargetResolution['kind']): RuleFormInput {
  const { name, mediaType, genreId, language, minYear, serviceId, serverId, qualityProfileId } = rule;
  const targets = {
    found: { serverId, qualityProfileId },
    profileMissing: createTargetChoice(serverId),
    serverMissing: null,
  };
  return {
    name,
    mediaType,
    genreId,
    language,
    minYear: minYear?.toString() ?? '',
    serviceId,
    target: targets[resolutionKind],
  };
}
