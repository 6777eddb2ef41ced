"""Made-up products, to try barcode lookup without the Open Food Facts export."""

from sqlmodel import Session

from ripely.catalog.vocabulary import Unit
from ripely.products.models import ProductRow


def seed_products(session: Session) -> None:
    session.add_all(
        [
            ProductRow(
                barcode="4901234567894",
                name="Milk 1L",
                names_by_language={
                    "ja": "牛乳 1L",
                    "zh": "牛奶 1L",
                    "fr": "Lait 1 L",
                    "ko": "우유 1L",
                },
                categories=["milk"],
            ),
            ProductRow(
                barcode="4901234567900",
                name="Free-range eggs",
                names_by_language={
                    "ja": "平飼いたまご",
                    "zh": "散养鸡蛋",
                    "fr": "Œufs plein air",
                    "ko": "자유방목 달걀",
                },
                categories=["eggs"],
                quantity=10,
                unit=Unit.PIECE,
            ),
            ProductRow(
                barcode="4901234567917",
                name="Silken tofu",
                names_by_language={
                    "ja": "絹ごし豆腐",
                    "zh": "嫩豆腐",
                    "fr": "Tofu soyeux",
                    "ko": "연두부",
                },
                categories=["tofu"],
                quantity=300,
                unit=Unit.G,
            ),
            ProductRow(
                barcode="3012345678902",
                name="Plain yogurt",
                names_by_language={
                    "ja": "プレーンヨーグルト",
                    "zh": "原味酸奶",
                    "fr": "Yaourt nature",
                    "ko": "플레인 요거트",
                },
                categories=["yogurt"],
                quantity=500,
                unit=Unit.G,
            ),
            ProductRow(
                barcode="8801234567893",
                name="Cabbage kimchi",
                names_by_language={
                    "ja": "白菜キムチ",
                    "zh": "辣白菜",
                    "fr": "Kimchi de chou",
                    "ko": "배추김치",
                },
                categories=["kimchi"],
                quantity=400,
                unit=Unit.G,
            ),
            ProductRow(
                barcode="6901234567892",
                name="Light soy sauce",
                names_by_language={
                    "ja": "薄口しょうゆ",
                    "zh": "生抽",
                    "fr": "Sauce soja claire",
                    "ko": "국간장",
                },
                categories=["soy sauce"],
                quantity=500,
                unit=Unit.ML,
            ),
            ProductRow(
                barcode="697929110035",
                name="Creamy peanut butter",
                names_by_language={
                    "ja": "ピーナッツバター",
                    "zh": "花生酱",
                    "fr": "Beurre de cacahuète",
                    "ko": "땅콩버터",
                },
                categories=["peanut butter"],
                quantity=340,
                unit=Unit.G,
            ),
            ProductRow(
                barcode="94028887034023",
                name="Chicken thighs",
                names_by_language={
                    "ja": "鶏もも肉",
                    "zh": "鸡腿肉",
                    "fr": "Hauts de cuisse de poulet",
                    "ko": "닭다리살",
                },
                categories=["chicken thighs"],
            ),
        ]
    )
