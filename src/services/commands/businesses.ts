import noop from 'lodash/noop';
import {
  type Business,
  BUSINESS_DEFAULTS,
  type BusinessInput,
  businessInputSchema,
  DOCUMENT_COUNTERS,
  isBaseCurrencyLocked,
} from '../../domain/business';
import { ValidationError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import { idInputSchema } from '../../domain/validation';
import {
  countBusinessRecords,
  findBusiness,
  removeBusiness,
  upsertBusiness,
} from '../storage/repositories/businesses';
import { removeUnusedLogos } from '../storage/repositories/storedFiles';
import { seedCategories } from './categories';
import {
  type CommandContext,
  type CommandServices,
  defineCommand,
} from './defineCommand';
import { storeFile } from './storeFiles';

async function assertAllowedChange(
  { db }: CommandContext,
  existing: Business,
  business: Business,
) {
  for (const counter of DOCUMENT_COUNTERS) {
    if (business[counter] < existing[counter]) {
      throw new ValidationError({
        field: counter,
        key: 'businesses.errors.counterLowered',
        params: { minimum: existing[counter] },
      });
    }
  }
  if (
    business.baseCurrency !== existing.baseCurrency &&
    isBaseCurrencyLocked(await countBusinessRecords(db, existing.id))
  ) {
    throw new ValidationError({
      field: 'baseCurrency',
      key: 'businesses.errors.currencyLocked',
    });
  }
}

export const saveBusiness = defineCommand(
  businessInputSchema,
  async (context, { id = createId(), logo, ...fields }) => {
    const existing = await findBusiness(context.db, id);
    const counters = existing ?? BUSINESS_DEFAULTS;
    const business: Business = {
      ...fields,
      id,
      logoFileId: logo && (await storeFile(context, logo, null)),
      nextInvoiceNo: fields.nextInvoiceNo ?? counters.nextInvoiceNo,
      nextQuoteNo: fields.nextQuoteNo ?? counters.nextQuoteNo,
      nextCreditNoteNo: fields.nextCreditNoteNo ?? counters.nextCreditNoteNo,
      createdAt: existing?.createdAt ?? context.now,
    };

    if (existing) {
      await assertAllowedChange(context, existing, business);
      await upsertBusiness(context.db, business);
      await removeUnusedLogos(context.db);
    } else {
      await upsertBusiness(context.db, business);
      await seedCategories(context, id);
    }
    return business;
  },
);

/** Saves a new business and, once it is committed, makes it the active one. */
export async function addBusiness(
  services: CommandServices,
  input: BusinessInput,
): Promise<Business> {
  const business = await saveBusiness(services, input);
  // The business is committed, so an error here would invite a retry that duplicates it.
  await services.settings
    .updateSettings({
      activeBusinessId: business.id,
      isShowingAllBusinesses: false,
    })
    .catch(noop);
  return business;
}

export const deleteBusiness = defineCommand(
  idInputSchema,
  async ({ db }, { id }) => {
    await removeBusiness(db, id);
    await removeUnusedLogos(db);
  },
);
