import { offerInput, staffOfferApi, type StaffOffer } from '@buriti/contracts/staff/catalogue';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDialog } from '../../../components/form/FormDialog';
import { MoneyField } from '../../../components/form/MoneyField';
import { OrganizationField } from '../../../components/form/OrganizationField';
import { SelectField } from '../../../components/form/SelectField';
import { TextAreaField } from '../../../components/form/TextAreaField';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';
import { useCategoryOptions } from '../hooks/useCategoryOptions';
import { SurgeryTypeField } from './SurgeryTypeField';

interface OfferDialogProps {
  /** Undefined creates an offer. */
  offer: StaffOffer | undefined;
  defaultProviderId: string | undefined;
  onClose: () => void;
}

export function OfferDialog({ offer, defaultProviderId, onClose }: OfferDialogProps) {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const form = useZodForm(offerInput, offer ?? { providerId: defaultProviderId });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });

  const mutationOptions = {
    invalidates: [staffOfferApi.listOffers],
    successMessage: t('catalogue.offers.saved'),
  };
  const create = useApiMutation(staffOfferApi.createOffer, mutationOptions);
  const update = useApiMutation(staffOfferApi.updateOffer, mutationOptions);

  return (
    <FormDialog
      title={offer ? t('catalogue.offers.edit') : t('catalogue.offers.add')}
      size="lg"
      form={form}
      onSubmit={(body) =>
        offer ? update.mutateAsync({ params: { id: offer.id }, body }) : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      {offer ? (
        <p className="-mt-3 text-sm text-muted">{`${offer.providerName} · ${offer.city}`}</p>
      ) : (
        <OrganizationField control={control} name="providerId" kind="provider" label={t('common.provider')} />
      )}
      <TextField control={control} name="name" label={t('catalogue.offers.name')} />
      <FieldRow>
        <SelectField
          control={control}
          name="category"
          label={t('catalogue.offers.category')}
          options={categoryOptions}
        />
        <TextField control={control} name="specialty" label={t('catalogue.offers.specialty')} />
      </FieldRow>
      {category === 'surgery' && (
        <SurgeryTypeField
          control={control}
          name="surgeryTypeCode"
          label={t('catalogue.offers.surgeryType')}
          hint={t('catalogue.offers.surgeryTypeHint')}
        />
      )}
      <FieldRow>
        <MoneyField control={control} name="privatePriceCents" label={t('catalogue.offers.privatePrice')} />
        <MoneyField
          control={control}
          name="memberPriceCents"
          label={t('catalogue.offers.memberPrice')}
          hint={t('catalogue.offers.memberPriceHint')}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="code"
          label={t('catalogue.offers.code')}
          hint={t('catalogue.codeHint')}
        />
        <TextField
          control={control}
          name="tussCode"
          label={t('catalogue.offers.tussCode')}
          inputMode="numeric"
        />
      </FieldRow>
      <TextAreaField
        control={control}
        name="description"
        label={t('catalogue.offers.description')}
        rows={2}
      />
      <TextAreaField control={control} name="prepNotes" label={t('catalogue.offers.prepNotes')} rows={2} />
      <FieldRow>
        <CheckboxField
          control={control}
          name="walkIn"
          label={t('catalogue.offers.walkIn')}
          hint={t('catalogue.offers.walkInHint')}
        />
        <CheckboxField
          control={control}
          name="financeable"
          label={t('catalogue.offers.financeable')}
          hint={t('catalogue.offers.financeableHint')}
        />
      </FieldRow>
    </FormDialog>
  );
}
