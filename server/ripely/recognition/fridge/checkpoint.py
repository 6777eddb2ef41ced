"""Reads a state dict in PyTorch's legacy (non-zip) format into NumPy arrays, without PyTorch.

The file holds five pickles: a magic number, a protocol version, system information, the state
dict and the storage keys. Each storage follows as a 64-bit element count and its elements.
"""

import pickle
from collections import OrderedDict
from pathlib import Path
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray

HEADER_PICKLE_COUNT = 3


class StorageReference(NamedTuple):
    key: str
    dtype: str


class TensorLayout(NamedTuple):
    storage: StorageReference
    offset: int
    shape: tuple[int, ...]
    element_strides: tuple[int, ...]


ALLOWED_GLOBALS: dict[str, Any] = {
    "collections.OrderedDict": OrderedDict,
    "torch._utils._rebuild_tensor_v2": lambda *arguments: TensorLayout(*arguments[:4]),
    "torch.FloatStorage": "<f4",
    "torch.LongStorage": "<i8",
}


class CheckpointUnpickler(pickle.Unpickler):
    """Resolves only ALLOWED_GLOBALS, so a checkpoint cannot run code."""

    def find_class(self, module: str, name: str) -> Any:
        if f"{module}.{name}" not in ALLOWED_GLOBALS:
            raise pickle.UnpicklingError(f"global={module}.{name} is not in ALLOWED_GLOBALS")
        return ALLOWED_GLOBALS[f"{module}.{name}"]

    def persistent_load(self, persistent_id: Any) -> StorageReference:
        _, dtype, key, *_ = persistent_id
        return StorageReference(key, dtype)


def read_checkpoint(path: Path) -> dict[str, NDArray[np.float32]]:
    with path.open("rb") as file:
        for _ in range(HEADER_PICKLE_COUNT):
            CheckpointUnpickler(file).load()
        layouts: dict[str, TensorLayout] = CheckpointUnpickler(file).load()
        dtypes = dict(layout.storage for layout in layouts.values())
        storages = {}
        for key in CheckpointUnpickler(file).load():
            element_count = int.from_bytes(file.read(8), "little")
            storages[key] = np.fromfile(file, dtypes[key], element_count)

    tensors = {}
    for name, layout in layouts.items():
        elements = storages[layout.storage.key][layout.offset :]
        byte_strides = [stride * elements.itemsize for stride in layout.element_strides]
        view = np.lib.stride_tricks.as_strided(elements, layout.shape, byte_strides)
        tensors[name] = np.ascontiguousarray(view, np.float32)
    return tensors
