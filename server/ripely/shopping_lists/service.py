from ripely.shopping_lists.models import ListItemRow
from ripely.sync.items import ItemType
from ripely.sync.models import ContainerKind

LIST_ITEMS = ItemType(ContainerKind.LIST, ListItemRow, max_item_count=10_000)
