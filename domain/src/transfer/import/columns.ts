import type { ImportField, Mapping } from '../vocabulary';
import { isPlaceholder } from '../words/labels';
import type { Row, Table } from './table';

/** East Asian keyboards type full-width digits and signs. */
const narrow = (text: string) => text.replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'));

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
    return this.headers(field)[0] ?? '';
  }

  /** The headers of a field's columns, in the order of `raw`. */
  headers(field: ImportField): string[] {
    return this.indexes.get(field)?.map((index) => this.table.headers[index] ?? '') ?? [];
  }

  /** Every cell of a field, untouched. */
  raw({ cells }: Row, field: ImportField): string[] {
    return this.indexes.get(field)?.map((index) => cells[index] ?? '') ?? [];
  }

  /** The first cell of a field that holds something, trimmed. */
  text(row: Row, field: ImportField): string {
    for (const cell of this.raw(row, field)) {
      const text = cell.trim();
      if (this.isOwnExport ? text : !isPlaceholder(text)) return this.isOwnExport ? text : narrow(text);
    }
    return '';
  }
}
