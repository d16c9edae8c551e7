import { foldText } from '@hub/domain/shared/text';
import { useTranslation } from 'react-i18next';
import { useRenameForm, type NamedPartner } from '@/hooks/tidy/usePartners';
import { ChoiceChips } from '../ui/Choices';
import { SubmitButton } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const SUGGESTIONS = 12;

interface Props {
  partner: NamedPartner;
  others: readonly NamedPartner[];
  onClose(): void;
}

/** Those whose name begins most like the typed one come first. */
function closestTo(typed: string, partners: readonly NamedPartner[]): NamedPartner[] {
  const letters = [...foldText(typed), ''];
  const sharedStart = ({ folded }: NamedPartner) =>
    letters.findIndex((letter, index) => folded[index] !== letter);
  return [...partners]
    .sort((a, b) => sharedStart(b) - sharedStart(a) || b.rounds - a.rounds)
    .slice(0, SUGGESTIONS);
}

export function RenamePartnerSheet({ partner, others, onClose }: Props) {
  const { t } = useTranslation();
  const { form, mergesWith } = useRenameForm(partner, others, onClose);
  const name = form.field('name');
  return (
    <Sheet
      title={partner.name}
      onClose={onClose}
      dock={<SubmitButton form={form} label={t(mergesWith ? 'tidy.merge' : 'tidy.rename')} />}
    >
      <TextField
        label={t('tidy.partners.name')}
        hint={
          mergesWith
            ? t('tidy.partners.mergeHint', {
                count: partner.rounds,
                from: partner.name,
                into: mergesWith.name,
              })
            : t('tidy.partners.renameHint', { count: partner.rounds })
        }
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...name}
      />
      {others.length > 0 && (
        <ChoiceChips
          label={t('tidy.partners.sameAs')}
          options={closestTo(name.value, others).map((other) => other.name)}
          labelOf={String}
          value={mergesWith?.name}
          onChange={name.onChange}
        />
      )}
    </Sheet>
  );
}
