import { techniqueContentSchema } from '@hub/domain/learn/technique';
import type { Category, Position } from '@hub/domain/learn/vocabulary';
import { saveRecord } from '@/store/logActions';
import { newId } from '@/utils/newId';
import { useSchemaForm } from '../shared/useSchemaForm';

/** The short form that makes a technique without leaving the editor. */
export const useNewTechnique = (
  initial: { title: string; category: Category; position: Position },
  onCreated: (id: string) => void,
) =>
  useSchemaForm({
    schema: techniqueContentSchema,
    initial,
    async onSubmit(content) {
      const id = newId();
      await saveRecord({ type: 'technique', id, content });
      onCreated(id);
    },
  });
