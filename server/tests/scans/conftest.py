from unittest.mock import Mock

import pytest

from ripely.recognition.drafts import DraftItem, RecognitionResult

MILK = DraftItem(
    name="Milk", food_id="milk", source_text="WHL MILK", quantity=1, unit="l", confidence=0.9
)


@pytest.fixture
def recognizer(monkeypatch):
    """Replaces recognition with a mock that finds milk."""
    recognizer = Mock(return_value=RecognitionResult(draft_items=[MILK]))
    monkeypatch.setattr("ripely.scans.tasks.recognize_content", recognizer)
    return recognizer
