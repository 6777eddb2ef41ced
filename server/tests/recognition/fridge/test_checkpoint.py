import pickle

import pytest

from ripely.recognition.fridge.checkpoint import read_checkpoint


def test_refuses_a_checkpoint_that_names_another_global(tmp_path):
    path = tmp_path / "model.pth"
    path.write_bytes(pickle.dumps(print))

    with pytest.raises(pickle.UnpicklingError, match=r"builtins\.print"):
        read_checkpoint(path)
