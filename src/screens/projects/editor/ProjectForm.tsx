import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessField } from '../../../components/forms/BusinessField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { ContactField } from '../../../components/forms/ContactField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MoneyField } from '../../../components/forms/MoneyField';
import { toNamedOption } from '../../../components/forms/recordOptions';
import { TextField } from '../../../components/forms/TextField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { Card } from '../../../components/ui/Card';
import { type Project, PROJECT_STATUSES } from '../../../domain/project';
import { useProjects } from '../../../state/lookups';
import { useDeleteProject, useSaveProject } from '../../../state/projects';
import { useBusiness, useScope } from '../../../state/scope';
import { DeleteRecordButton } from '../../common/DeleteRecordButton';
import {
  createBlankProject,
  type ProjectValues,
  toProjectValues,
} from './projectValues';

interface ProjectFormProps {
  /** Null for a new project. */
  saved: Project | null;
}

export function ProjectForm({ saved }: ProjectFormProps) {
  const { t } = useTranslation();
  const { activeBusiness } = useScope();
  const initialBusiness = useBusiness(saved?.businessId ?? activeBusiness.id);
  const { form, leaveEditor, handleSave } = useEditorForm<ProjectValues>(
    saved
      ? toProjectValues(saved, initialBusiness.baseCurrency)
      : createBlankProject(initialBusiness.id),
    useSaveProject(),
    t('projects.saved'),
  );
  const { control } = form;
  const business = useBusiness(useWatch({ control, name: 'businessId' }));
  const { data: projects = [] } = useProjects([business.id]);
  const deleteProject = useDeleteProject();

  return (
    <FormScreen
      title={t(saved ? 'projects.edit' : 'projects.add')}
      subtitle={business.name}
      onSave={handleSave}
    >
      {saved && (
        <ChoiceField
          control={control}
          name="status"
          label={t('projects.status')}
          isLabelHidden
          options={PROJECT_STATUSES.map(value => ({
            value,
            label: t(`projects.statuses.${value}`),
          }))}
        />
      )}
      <Card>
        {!saved && (
          <BusinessField
            control={control}
            name="businessId"
            onSelect={() => form.setValue('contactId', null)}
          />
        )}
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          autoFocus={!saved}
        />
        <ContactField
          control={control}
          name="contactId"
          businessId={business.id}
          kind="client"
          isClearable
        />
        <MoneyField
          control={control}
          name="budget"
          label={t('projects.budget')}
          hint={t('projects.budgetHint')}
          currency={business.baseCurrency}
        />
        <DateField
          control={control}
          name="startDate"
          label={t('projects.startDate')}
          isClearable
        />
        <DateField
          control={control}
          name="deadline"
          label={t('projects.deadline')}
          isClearable
        />
      </Card>
      {saved && (
        <DeleteRecordButton
          column="projectId"
          record={saved}
          replacements={projects.map(toNamedOption)}
          onDelete={deleteProject}
          deletedMessage={t('projects.deleted')}
          leaveEditor={leaveEditor}
        />
      )}
    </FormScreen>
  );
}
