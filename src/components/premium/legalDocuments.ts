import { PRIVACY_URL, TERMS_URL } from '../../constants/buildConfig';
import type { RouteParams } from '../../navigation/routes';

export type LegalDocumentId = RouteParams['Legal']['documentId'];

interface LegalSection {
  title: string;
  paragraphs: string[];
}

interface LegalDocument {
  title: string;
  /** When set, links open this page instead of `sections`. */
  url: string | null;
  sections: LegalSection[];
}

const TERMS_SECTIONS: LegalSection[] = [
  {
    title: 'Using Inferometer',
    paragraphs: [
      'You may use Inferometer on the devices you own or control. Your first completed run is free. Premium unlocks further runs, History, Compare and export.',
    ],
  },
  {
    title: 'Purchases',
    paragraphs: [
      'The store you installed the app from handles payment and refunds under its own terms. A purchase covers the devices that use the same account on that store. It does not carry over to another store.',
      'Lifetime is one purchase. Yearly renews each year at the price the store shows, unless you cancel it in your store account at least 24 hours before it renews. Premium ends when a subscription expires or a purchase is refunded.',
    ],
  },
  {
    title: 'Your models and results',
    paragraphs: [
      'The app includes no models. You are responsible for following the license of each model you add. Your prompts, outputs and results are yours.',
    ],
  },
  {
    title: 'No warranty',
    paragraphs: [
      'A result describes one device under the conditions of one run. Benchmarks heat the device and drain its battery. The app is provided as is, without warranty, as far as the law allows.',
    ],
  },
];

const PRIVACY_SECTIONS: LegalSection[] = [
  {
    title: 'Your work stays on this device',
    paragraphs: [
      'Inferometer has no accounts. Models, prompts, outputs and results are stored on this device, and leave it only when you export or copy them.',
    ],
  },
  {
    title: 'Network use',
    paragraphs: [
      'To list or download a model, the app contacts the address you paste and any address it redirects to. For prices and purchases it contacts the store, and never sees your payment details.',
    ],
  },
  {
    title: 'Usage statistics',
    paragraphs: [
      'The app may report that a model was added, a run ended, an export was shared, the Premium screen opened, or a purchase or restore was tried, with counts and outcomes. Each report carries a random install ID that is not linked to your identity.',
      'Prompts, outputs, model names, URLs and device identifiers are never included. To stop all reports, turn off Share usage statistics in Settings.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Delete all data in Settings removes your models, plans, runs, exports and install ID. One marker, which says that the free run was used, stays in secure storage even after you uninstall the app.',
    ],
  },
];

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalDocument> = {
  terms: { title: 'Terms of use', url: TERMS_URL, sections: TERMS_SECTIONS },
  privacy: {
    title: 'Privacy policy',
    url: PRIVACY_URL,
    sections: PRIVACY_SECTIONS,
  },
};
