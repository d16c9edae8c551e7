import type { ImportOptions, ImportRefusalBody } from '@hub/domain/transfer/preview';
import { DATE_ORDERS, DURATION_UNITS, toMegabytes } from '@hub/domain/transfer/vocabulary';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/shared/useFormat';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface Props {
  refusal: ImportRefusalBody;
  onAnswer(answer: ImportOptions): void;
}

/** Why a file was not read, with the possible answers when that is a question. */
export function RefusalCard({ refusal: { code, limit = 0, row, value, choices }, onAnswer }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = { limit, megabytes: toMegabytes(limit), row, value };
  return (
    <Card title={t(choices ? 'transfer.question' : 'transfer.notRead')}>
      <Text variant="row" role="alert">
        {t(`transfer.refusals.${code}`, { ...words, defaultValue: t('errors.codes.unknown') })}
      </Text>
      {choices?.map(({ answer, reading }) => {
        const dateOrder = DATE_ORDERS.find((order) => order === answer);
        const durationUnit = DURATION_UNITS.find((unit) => unit === answer);
        const known = dateOrder ?? durationUnit;
        return (
          known && (
            <ListRow
              key={answer}
              className="bg-raised"
              title={t(`transfer.answers.${known}`)}
              subtitle={
                typeof reading === 'number'
                  ? format.duration(reading)
                  : reading && format.date(reading, 'long')
              }
              onPress={() => onAnswer(dateOrder ? { dateOrder } : { durationUnit })}
            />
          )
        );
      })}
    </Card>
  );
}
