import { nameSchema } from '@hub/domain/shared/fields';
import { compareText, foldText } from '@hub/domain/shared/text';
import { partnerKey } from '@hub/domain/training/partners';
import { partnerUses, renamePartner, type PartnerUse } from '@hub/domain/training/tidy';
import { SESSION_LIMITS } from '@hub/domain/training/vocabulary';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSchemaForm } from '../shared/useSchemaForm';
import { useCurrent } from '../training/useLog';
import { saveTidied, tidied } from './saveTidied';

export interface NamedPartner extends PartnerUse {
  name: string;
  folded: string;
}

const renameSchema = z.object({ name: nameSchema(SESSION_LIMITS.partnerName) });

/** Partners whose name was typed, in the order of the alphabet, so that two spellings stand together. */
export function useNamedPartners(): NamedPartner[] {
  const sessions = useCurrent('session');
  return useMemo(
    () =>
      partnerUses(sessions)
        .flatMap((use) => {
          const { partnerName: name, partnerUserId } = use.partner;
          return name && !partnerUserId ? [{ ...use, name, folded: foldText(name) }] : [];
        })
        .sort((a, b) => compareText(a.folded, b.folded)),
    [sessions],
  );
}

export function useRenameForm(chosen: NamedPartner, others: readonly NamedPartner[], onDone: () => void) {
  const { t } = useTranslation();
  const sessions = useCurrent('session');
  const namesake = (partnerName: string) => {
    const typedKey = partnerKey({ partnerUserId: null, partnerName });
    return others.find(({ key }) => key === typedKey);
  };
  const form = useSchemaForm({
    schema: renameSchema,
    initial: { name: chosen.name },
    async onSubmit({ name }) {
      const changed = renamePartner(sessions, chosen.key, { partnerUserId: null, partnerName: name });
      const message = t(namesake(name) ? 'tidy.merged' : 'tidy.renamed', { from: chosen.name, into: name });
      if (changed.length > 0) await saveTidied(tidied('session', changed, sessions), message);
      onDone();
    },
  });
  return { form, mergesWith: namesake(form.values.name) };
}
