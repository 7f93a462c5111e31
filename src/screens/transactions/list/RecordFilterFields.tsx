import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createAllBusinessesOption,
  toBusinessOption,
  toCategoryOption,
  toNamedOption,
} from '../../../components/forms/recordOptions';
import { SelectField } from '../../../components/forms/SelectField';
import type { Option } from '../../../components/ui/option';
import {
  useCategories,
  useContactChoices,
  useProjects,
} from '../../../state/lookups';
import { useBusinesses, useScope } from '../../../state/scope';
import type { FilterValues } from './filterValues';
import { useFilterBusinesses } from './useFilterBusinesses';

const RECORD_FIELD_NAMES = ['categoryId', 'contactId', 'projectId'] as const;

interface RecordFilterFieldsProps {
  form: UseFormReturn<FilterValues>;
}

/** The filters that choose a business, category, contact or project. */
export function RecordFilterFields({
  form: { control, setValue },
}: RecordFilterFieldsProps) {
  const { t } = useTranslation();
  const allBusinesses = useBusinesses();
  const { activeBusiness, isAllBusinesses } = useScope();
  const businesses = useFilterBusinesses(
    useWatch({ control, name: 'businessId' }),
  );
  const businessIds = businesses.map(business => business.id);
  const { data: categories = [] } = useCategories(businessIds);
  const { contacts, isLoading, loadContacts } = useContactChoices(
    businessIds,
    useWatch({ control, name: 'contactId' }),
  );
  const { data: projects = [] } = useProjects(businessIds);
  const fieldProps = {
    control,
    placeholder: t('common.any'),
    isClearable: true,
  };

  // Records of different businesses can share a name.
  function addBusinessName(option: Option, businessId: string): Option {
    const business = businesses.find(({ id }) => id === businessId);
    return businesses.length > 1
      ? { ...option, description: business?.name }
      : option;
  }

  return (
    <>
      {allBusinesses.length > 1 && (
        <SelectField
          {...fieldProps}
          name="businessId"
          label={t('common.business')}
          placeholder={
            isAllBusinesses ? t('common.allBusinesses') : activeBusiness.name
          }
          options={[
            createAllBusinessesOption(),
            ...allBusinesses.map(toBusinessOption),
          ]}
          onSelect={() =>
            RECORD_FIELD_NAMES.forEach(name => setValue(name, null))
          }
        />
      )}
      <SelectField
        {...fieldProps}
        name="categoryId"
        label={t('common.category')}
        options={categories.map(row =>
          addBusinessName(toCategoryOption(row), row.businessId),
        )}
      />
      <SelectField
        {...fieldProps}
        name="contactId"
        isLoading={isLoading}
        onOpen={loadContacts}
        label={t('common.clientOrVendor')}
        options={contacts.map(row =>
          addBusinessName(toNamedOption(row), row.businessId),
        )}
      />
      <SelectField
        {...fieldProps}
        name="projectId"
        label={t('common.project')}
        options={projects.map(row =>
          addBusinessName(toNamedOption(row), row.businessId),
        )}
      />
    </>
  );
}
