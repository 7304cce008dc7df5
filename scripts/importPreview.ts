import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createNodeServices } from '../dev/node/createNodeServices';
import type { ImportEntry, RowIssue } from '../src/domain/import/importPlan';
import { getTranslator } from '../src/i18n';
import type { AppContext } from '../src/services/AppContext';
import { completeOnboarding } from '../src/services/collections/completeOnboarding';
import {
  describeBlocker,
  describeIssue,
  describeQuestion,
  describeRefusal,
} from '../src/services/import/importMessages';
import {
  getSheet,
  previewImport,
  readImportDocument,
  suggestImportOptions,
  suggestSheetOptions,
} from '../src/services/import/previewImport';
import { startApp } from '../src/services/startApp';
import { BUNDLED_CATALOG_PATH } from './bundledCatalogPath';
import { runScript } from './runScript';

const USAGE = `Usage: npm run -s import:preview -- FILE [--catalog FILE] [--sheet NUMBER] [--currency CODE]
         [--date-order dayFirst|monthFirst] [--decimal-separator .|,]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    catalog: z.string().default(BUNDLED_CATALOG_PATH),
    sheet: z.coerce.number().int().positive().optional(),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .default('USD'),
    'date-order': z.enum(['dayFirst', 'monthFirst']).nullable().default(null),
    'decimal-separator': z.enum(['.', ',']).nullable().default(null),
  }),
});

type Arguments = z.infer<typeof argumentsSchema>;

const t = getTranslator('en');

function parseArguments(): Arguments {
  const names = Object.keys(argumentsSchema.shape.values.shape);
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' as const }]));
  const { data } = argumentsSchema.safeParse(parseArgs({ options, allowPositionals: true }));
  if (!data) throw new Error(USAGE);
  return data;
}

function formatEntry({ rowNumber, identity, buildState, copyCount, details }: ImportEntry) {
  const item =
    identity.kind === 'set'
      ? { setNum: identity.set.setNum, name: identity.set.name, isCustom: identity.set.isCustom, buildState }
      : { figNum: identity.minifig.figNum, name: identity.minifig.name };
  return { rowNumber, kind: identity.kind, ...item, copyCount, ...details };
}

function formatIssue(issue: RowIssue) {
  return {
    rowNumber: issue.rowNumber,
    label: issue.label,
    reason: issue.reason,
    message: describeIssue(t, issue),
  };
}

async function buildReport(context: AppContext, { positionals: [filePath], values }: Arguments) {
  const sizeBytes = fs.statSync(filePath).size;
  const document = { uri: pathToFileURL(filePath).href, name: path.basename(filePath), sizeBytes };
  const result = await readImportDocument(context, document);
  if (result.status === 'refused') throw new Error(describeRefusal(t, result));

  const { file } = result;
  const options = {
    ...(await suggestImportOptions(context, file)),
    ...(values.sheet ? suggestSheetOptions(file, values.sheet - 1) : {}),
    currency: values.currency,
    dateOrder: values['date-order'],
    decimalSeparator: values['decimal-separator'],
  };
  const plan = await previewImport(context, file, options);
  if (plan.blocker && plan.blocker !== 'unansweredQuestion') {
    const { title, message } = describeBlocker(t, plan.blocker);
    throw new Error(`${title}\n${message}`);
  }

  const sheet = getSheet(file, options.sheetIndex);
  const openQuestions = plan.questions.filter(({ option }) => options[option] === null);
  return {
    ownedSetCount: plan.ownedSetCount,
    wishlistSetCount: plan.wishlistSetCount,
    minifigCount: plan.minifigCount,
    skippedRowCount: plan.skippedRows.length,
    questions: openQuestions.map((question) => ({
      option: question.option,
      ...describeQuestion(t, question),
    })),
    ...(file.format === 'wantList' && { ignoredItemCounts: file.ignoredItemCounts }),
    ...(file.sheets.length > 1 && { sheet: sheet.name, sheets: file.sheets.map(({ name }) => name) }),
    columns: sheet.headers.map((header, index) => ({ header, field: options.mapping[index] })),
    skippedRows: plan.skippedRows.map(formatIssue),
    warnings: plan.warnings.map(formatIssue),
    rows: plan.entries.map(formatEntry),
  };
}

async function printPreview(): Promise<void> {
  const parsedArguments = parseArguments();
  const catalogPath = parsedArguments.values.catalog;
  if (!fs.existsSync(catalogPath)) {
    throw new Error(
      `The catalog ${catalogPath} does not exist. Run "npm run catalog:bundle", or pass --catalog.`,
    );
  }
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'studshelf-import-'));
  try {
    const context = await startApp(createNodeServices({ directory, catalogPath }));
    await completeOnboarding(context);
    const report = await buildReport(context, parsedArguments).finally(context.database.close);
    console.log(JSON.stringify(report, null, 2));
    for (const { title, message } of report.questions) console.error(`${title} ${message}`);
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

runScript(printPreview);
