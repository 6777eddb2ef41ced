import type { ApiErrorCode } from '../../services/api/errors';
import type { ListItem, PantryItem } from '../../services/api/generated';

export interface ItemByKind {
  pantry: PantryItem;
  list: ListItem;
}

export type ContainerKind = keyof ItemByKind;

export type Item = ItemByKind[ContainerKind];

/** The server's version of an item. A null `item` is a tombstone. */
export interface ItemRecord {
  id: string;
  revision: number;
  item: Item | null;
}

export interface ContainerCache {
  /** The revision up to which pages were fetched. */
  cursor: number;
  records: Record<string, ItemRecord>;
}

/** A write to one item. A null `item` is a delete. */
export type ItemWrite = {
  [Kind in ContainerKind]: {
    kind: Kind;
    containerId: string;
    itemId: string;
    item: ItemByKind[Kind] | null;
  };
}[ContainerKind];

export type QueuedEdit = ItemWrite & {
  editId: string;
  /** Sent with a delete, so that one made before a family's plan lapsed is accepted. */
  queuedAt: string;
  /** True when the server had no record of the item at the time of the edit. */
  isNew: boolean;
};

export type RefusedEdit = QueuedEdit & { code: ApiErrorCode };

export interface Acknowledgement {
  edit: QueuedEdit;
  record: ItemRecord;
}
