import type { Page } from '@playwright/test';
import type { Scenario } from '../scenario';
import { openSeeded, pressButtons } from './setupActions';
import {
  CROWDED_SEED,
  LONG_PLAN,
  TYPICAL_SEED,
  UNUSABLE_MODELS,
} from './setupRecords';

function openPlan(page: Page, ...buttonNames: string[]) {
  return openSeeded(page, TYPICAL_SEED, 'Support reply', ...buttonNames);
}

export const PLAN_SCENARIOS: Scenario[] = [
  {
    name: 'plan-empty',
    open: page => openSeeded(page, { models: UNUSABLE_MODELS }, 'New plan'),
  },
  { name: 'plan-full', open: page => openPlan(page) },
  {
    name: 'plan-six-targets',
    isAudited: true,
    open: page =>
      openSeeded(
        page,
        CROWDED_SEED,
        LONG_PLAN.name,
        'Requirements',
        'More options',
      ),
  },
  {
    name: 'plan-invalid',
    async open(page) {
      await openSeeded(page, TYPICAL_SEED, 'New plan');
      await page.getByLabel('Temperature').fill('9');
      await pressButtons(page, 'Save');
    },
  },
  {
    name: 'plan-starter-sheet',
    open: page => openPlan(page, 'Use a starter prompt'),
  },
  {
    name: 'plan-sweep-sheet',
    isAudited: true,
    open: page => openPlan(page, 'Vary a setting'),
  },
  { name: 'plan-options-sheet', open: page => openPlan(page, 'Plan options') },
  {
    name: 'plan-delete-dialog',
    async open(page) {
      await openPlan(page, 'Plan options', 'Delete');
      await page.getByText('Keep the runs').waitFor();
    },
  },
];
