import {
  type Category,
  categoryInputSchema,
  hasFixedTreatment,
  isAssignableCategory,
  type SystemCategoryKey,
} from '../../domain/category';
import {
  CATEGORY_TEMPLATES,
  type CategoryTemplateKey,
  INITIAL_CATEGORY_KEYS,
  isSystemCategoryKey,
} from '../../domain/categoryTemplates';
import { UserError, ValidationError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import { getSwatchColor } from '../../domain/swatches';
import { reassignInputSchema } from '../../domain/validation';
import { i18n } from '../../i18n/i18n';
import {
  findSystemCategory,
  getCategory,
  insertCategories,
  listCategories,
  removeCategory,
  updateCategory,
} from '../storage/repositories/categories';
import { reassignLinks } from '../storage/repositories/links';
import { recategorizeTransactions } from '../storage/repositories/transactions/transactions';
import { type CommandContext, defineCommand } from './defineCommand';

function buildFromTemplate(
  businessId: string,
  key: CategoryTemplateKey,
): Category {
  return {
    id: createId(),
    businessId,
    name: i18n.t(`categories.defaults.${key}`),
    treatment: 'standard',
    isDeductibleByDefault: false,
    systemKey: isSystemCategoryKey(key) ? key : null,
    ...CATEGORY_TEMPLATES[key],
  };
}

function findDuplicate(category: Category, siblings: Category[]) {
  return siblings.find(
    ({ id, type, name }) =>
      id !== category.id &&
      type === category.type &&
      name.toLowerCase() === category.name.toLowerCase(),
  );
}

export async function seedCategories(
  { db }: CommandContext,
  businessId: string,
) {
  await insertCategories(
    db,
    INITIAL_CATEGORY_KEYS.map(key => buildFromTemplate(businessId, key)),
  );
}

export async function ensureSystemCategory(
  { db }: CommandContext,
  businessId: string,
  key: SystemCategoryKey,
): Promise<Category> {
  const existing = await findSystemCategory(db, businessId, key);
  if (existing) {
    return existing;
  }
  const category = buildFromTemplate(businessId, key);
  // The owner may have deleted this category and added one of the same name.
  const duplicate = findDuplicate(
    category,
    await listCategories(db, [businessId]),
  );
  if (
    duplicate?.systemKey === null &&
    duplicate.treatment === category.treatment &&
    !hasFixedTreatment(category)
  ) {
    const replacement = { ...duplicate, systemKey: key };
    await updateCategory(db, replacement);
    return replacement;
  }
  await insertCategories(db, [category]);
  return category;
}

/** Loads a category that the owner may choose for a transaction like `target`. */
export async function getAssignableCategory(
  { db }: CommandContext,
  id: string,
  target: Pick<Category, 'businessId' | 'type'>,
): Promise<Category> {
  const category = await getCategory(db, id);
  if (!isAssignableCategory(category, target)) {
    throw new ValidationError({
      field: 'categoryId',
      key: 'categories.errors.notAssignable',
    });
  }
  return category;
}

function assertUniqueName(category: Category, siblings: Category[]) {
  if (findDuplicate(category, siblings)) {
    throw new ValidationError({
      field: 'name',
      key: 'categories.errors.duplicateName',
    });
  }
}

export const saveCategory = defineCommand(
  categoryInputSchema,
  async ({ db }, { id = createId(), isOutsideProfit, ...fields }) => {
    const siblings = await listCategories(db, [fields.businessId]);
    const existing = siblings.find(sibling => sibling.id === id);
    const category: Category = {
      ...fields,
      id,
      type: existing?.type ?? fields.type,
      color: fields.color ?? getSwatchColor(siblings.length),
      treatment: isOutsideProfit ? 'outsideProfit' : 'standard',
      isDeductibleByDefault:
        fields.isDeductibleByDefault &&
        fields.type === 'expense' &&
        !isOutsideProfit,
      systemKey: existing?.systemKey ?? null,
    };
    if (existing && hasFixedTreatment(existing)) {
      category.treatment = existing.treatment;
    }
    if (category.name !== existing?.name) {
      assertUniqueName(category, siblings);
    }

    if (existing) {
      await updateCategory(db, category);
    } else {
      await insertCategories(db, [category]);
    }
    return category;
  },
);

/** Transactions left unassigned keep their treatment, so profit does not change. */
export const deleteCategory = defineCommand(
  reassignInputSchema,
  async (context, { id, replacementId }) => {
    const { db } = context;
    const category = await getCategory(db, id);
    if (hasFixedTreatment(category)) {
      throw new UserError('categories.errors.cannotDelete');
    }
    if (replacementId) {
      const replacement = await getAssignableCategory(
        context,
        replacementId,
        category,
      );
      await recategorizeTransactions(db, category, replacement);
    }
    await reassignLinks(db, 'categoryId', category, replacementId);
    await removeCategory(db, id);
  },
);
