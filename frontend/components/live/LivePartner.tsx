import { tidySpaces } from '@hub/domain/shared/text';
import { NO_PARTNER } from '@hub/domain/training/live/entries';
import { partnerKey, recentPartners, type Partner } from '@hub/domain/training/partners';
import { SESSION_LIMITS } from '@hub/domain/training/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tapLive } from '@/hooks/live/liveActions';
import { usePartnerSuggestions } from '@/hooks/training/useSuggestions';
import { PartnerField } from '../training/PartnerField';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { ChipStrip } from './ChipStrip';

const RECENT_SHOWN = 12;

interface Props {
  round: number;
  rounds: readonly Partner[];
}

const choose = (round: number, partner: Partner) => tapLive({ kind: 'partner', round, partner });

function OtherPartnerSheet({ round, rounds, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const [partner, setPartner] = useState(NO_PARTNER);
  const partnerName = tidySpaces(partner.partnerName ?? '');
  const limit = SESSION_LIMITS.partnerName;
  const error = partnerName.length > limit ? t('errors.fields.too_long', { limit }) : undefined;
  function done() {
    if (error) return;
    if (partnerName) choose(round, { ...partner, partnerName });
    onClose();
  }
  return (
    <Sheet
      title={t('live.partnerIn', { round: round + 1 })}
      onClose={onClose}
      dock={<Button label={t('common.done')} onPress={done} />}
    >
      <PartnerField value={partner} otherRounds={rounds} error={error} onChange={setPartner} />
    </Sheet>
  );
}

export function LivePartner({ round, rounds }: Props) {
  const { t } = useTranslation();
  // The round is held, since the next one may begin while a name is being typed.
  const [typingFor, setTypingFor] = useState<number | null>(null);
  const regulars = usePartnerSuggestions([], '', RECENT_SHOWN);
  const newcomers = recentPartners([{ rounds }], Infinity).filter(
    (partner) => !regulars.some((regular) => partnerKey(regular) === partnerKey(partner)),
  );
  const offered = [...newcomers, ...regulars];
  const chosenKey = partnerKey(rounds[round] ?? NO_PARTNER);
  return (
    <>
      <ChipStrip
        label={t('live.partnerIn', { round: round + 1 })}
        more={
          <Chip
            label={offered.length > 0 ? '+' : t('live.addPartner')}
            aria-label={t('live.addPartner')}
            onPress={() => setTypingFor(round)}
          />
        }
      >
        {offered.map((partner) => (
          <Chip
            key={partnerKey(partner)}
            role="radio"
            label={partner.partnerName ?? ''}
            selected={partnerKey(partner) === chosenKey}
            onPress={() => choose(round, partnerKey(partner) === chosenKey ? NO_PARTNER : partner)}
          />
        ))}
      </ChipStrip>
      {typingFor !== null && (
        <OtherPartnerSheet round={typingFor} rounds={rounds} onClose={() => setTypingFor(null)} />
      )}
    </>
  );
}
