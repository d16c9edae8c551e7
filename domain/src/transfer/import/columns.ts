import type { ImportField, Mapping } from '../vocabulary';
import { isPlaceholder } from '../words/labels';
import type { Row, Table } from './table';

/** A table's cells by field. */
export class Columns {
  /** The file is this app's own export, whose text is kept to the letter. */
  readonly isOwnExport: boolean;
  private readonly indexes = new Map<ImportField, number[]>();

  constructor(
    readonly table: Table,
    mapping: Mapping,
  ) {
    mapping.slice(0, table.headers.length).forEach((field, index) => {
      if (field) this.indexes.set(field, [...(this.indexes.get(field) ?? []), index]);
    });
    this.isOwnExport = this.has('roundDetails') && this.has('loggedAt');
  }

  has(field: ImportField): boolean {
    return this.indexes.has(field);
  }

  header(field: ImportField): string {
    return this.table.headers[this.indexes.get(field)?.[0] ?? -1] ?? '';
  }

  /** Every cell of a field, untouched. */
  raw({ cells }: Row, field: ImportField): string[] {
    return this.indexes.get(field)?.map((index) => cells[index] ?? '') ?? [];
  }

  /** The first cell of a field that holds something, trimmed. */
  text(row: Row, field: ImportField): string {
    for (const cell of this.raw(row, field)) {
      const text = cell.trim();
      if (this.isOwnExport ? text : !isPlaceholder(text)) return text;
    }
    return '';
  }
}
