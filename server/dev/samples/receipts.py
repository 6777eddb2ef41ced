"""Writes the sample receipts of the preview: `poetry run python -m dev.samples.receipts`.

They carry no date, so their items are always fresh.
"""

from pathlib import Path

from dev.samples.rendering import encode_jpeg, load_font, render_receipt, simulate_photo
from ripely.catalog.vocabulary import Language

OUTPUT_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"

THREE_ITEM_RECEIPT = """
^CORNER MARKET
^12 Orchard Road
-
MILK|2.49
EGGS|3.99
SPINACH|2.79
-
TOTAL|9.27
CARD|9.27

^THANK YOU FOR SHOPPING WITH US
"""

RECEIPTS = {
    Language.EN: """
^CORNER MARKET
^12 Orchard Road
^Tel 555-0142
-
WHL MILK 1L|2.49 F
BANANAS
  1.24 kg @ 1.99/kg|2.47 F
BNLS SKNLS CHKN BRST|8.73 F
GRK YOGURT PLAIN
  2 @ 1.75|3.50 F
  MEMBER SAVINGS|-0.50
ORG BABY SPINACH|3.29 F
PAPER TOWELS 6PK|7.99 T
SOURDOUGH BREAD|4.25 F
-
SUBTOTAL|32.22
TAX|0.64
TOTAL|32.86
CARD|32.86

^THANK YOU FOR SHOPPING WITH US
""",
    Language.FR: """
^MARCHÉ DU COIN
^12 rue du Verger
-
LAIT DEMI-ECREME 1L|1,15 €
TOMATE GRAPPE
  0,850 kg x 3,20 €/kg|2,72 €
YAOURT NATURE
  2 x 1,45 €|2,90 €
  REMISE IMMEDIATE|-0,40 €
FILET POULET|6,80 €
LIQUIDE VAISSELLE|2,10 €
EMMENTAL RAPE 200G|2,35 €
BAGUETTE|1,10 €
-
TOTAL A PAYER|18,72 €
CARTE BANCAIRE|18,72 €

^MERCI DE VOTRE VISITE
""",
    Language.JA: """
^まちかどマーケット
^毎度ありがとうございます
^領 収 書
-
※おいしい牛乳 1000ml|¥248
※ｷｬﾍﾞﾂ|¥158
※国産豚バラうす切り|¥498
  値引 20%|-100
※絹とうふ
  2コX単88|¥176
※たまご 10個入|¥238
 キッチンペーパー|¥198
※にんじん|¥128
-
小計|¥1,544
外税|¥127
合計|¥1,671
お預り|¥2,000
お釣り|¥329
※印は軽減税率(8%)対象商品です
""",
    Language.ZH: """
^街角生鲜超市
^欢迎光临
-
品名|数量     单价     金额
纯牛奶 250ml|2     3.50     7.00
西红柿|0.620     7.98     4.95
鲜鸡蛋 10枚|1    12.80    12.80
五花肉|0.450    31.80    14.31
抽纸 3包|1     9.90     9.90
嫩豆腐|1     3.20     3.20
-
合计|52.16
微信支付|52.16

^谢谢惠顾 请保留小票
""",
    Language.KO: """
^골목마트
^이용해 주셔서 감사합니다
-
상품명|단가   수량     금액
01 서울우유 1L|2,980     1    2,980
02 국산콩 두부|1,900     2    3,800
03 양파|3,480     1    3,480
04 삼겹살|12,800     1   12,800
05 주방세제|4,500     1    4,500
06 바나나|3,980     1    3,980
-
합계|31,540
신용카드|31,540
""",
}


def write_sample(name: str, text: str, language: Language) -> None:
    photo = simulate_photo(render_receipt(text, load_font(language)), angle=1.5)
    (OUTPUT_DIRECTORY / f"receipt-{name}.jpg").write_bytes(encode_jpeg(photo))


if __name__ == "__main__":
    write_sample("three-items", THREE_ITEM_RECEIPT, Language.EN)
    for receipt_language, receipt_text in RECEIPTS.items():
        write_sample(receipt_language, receipt_text, receipt_language)
