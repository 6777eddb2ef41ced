import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ripely.catalog.foods import load_foods
from ripely.catalog.vocabulary import Language
from ripely.recognition.voice.lexicon import load_lexicon
from ripely.recognition.voice.parser import parse_transcript
from tests.support import FUZZ_DEADLINE


def summarize_drafts(text, language):
    """Return "QUANTITY UNIT FOOD" for each draft; a food outside the catalog shows its name."""
    drafts = parse_transcript(text, Language(language)).draft_items
    return ", ".join(f"{d.quantity:g} {d.unit} {d.food_id or d.name}" for d in drafts)


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "twenty-four eggs", "24 piece egg"),
        ("en", "two hundred and fifty grams of butter", "250 g butter"),
        ("en", "a hundred grams of ham", "100 g ham"),
        ("en", "one point five litres of milk", "1.5 l milk"),
        ("en", "1,200g chicken thighs", "1200 g chicken_thigh"),
        ("en", ".5 kg of beef", "0.5 kg beef"),
        ("en", "point five kilos of beef", "0.5 kg beef"),
        ("en", "a couple of lemons", "2 piece lemon"),
        ("en", "two pounds eight ounces of ground beef", "2.5 lb ground_beef"),
        ("fr", "neuf œufs", "9 piece egg"),
        ("fr", "quatre-vingt-dix grammes de beurre", "90 g butter"),
        ("fr", "vingt et un oeufs", "21 piece egg"),
        ("fr", "1,5 l de lait", "1.5 l milk"),
        ("fr", "1,250 kg de carottes", "1.25 kg carrot"),
        ("fr", "1\u202f500 grammes de farine", "1500 g flour"),
        ("fr", "1.500 g de farine", "1500 g flour"),
        ("fr", "un kilo cinq de tomates", "1.5 kg tomato"),
        ("fr", "1 kg 050 de tomates", "1.05 kg tomato"),
        ("fr", "un virgule cinq kilo de tomates", "1.5 kg tomato"),
        ("ja", "豚バラ肉二百五十グラム", "250 g pork_belly"),
        ("ja", "りんごみっつ", "3 piece apple"),
        ("ja", "牛乳１．５リットル", "1.5 l milk"),
        ("ja", "たまごひとパック", "1 pack egg"),
        ("zh", "两百五十克牛肉", "250 g beef"),
        ("zh", "一点五升牛奶", "1.5 l milk"),
        ("zh", "两千克土豆", "2 kg potato"),
        ("zh", "俩苹果", "2 piece apple"),
        ("zh", "十二个鸡蛋", "12 piece egg"),
        ("ko", "계란 열두 개", "12 piece egg"),
        ("ko", "소고기 오백 그램", "500 g beef"),
        ("ko", "소고기 이백 오십 그램", "250 g beef"),
        ("ko", "우유 일 점 오 리터", "1.5 l milk"),
        ("ko", "양파 하나 당근 둘", "1 piece onion, 2 piece carrot"),
    ],
)
def test_reads_numerals(language, text, expected):
    assert summarize_drafts(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "a dozen eggs", "12 piece egg"),
        ("en", "half a dozen eggs", "6 piece egg"),
        ("en", "two dozen eggs", "24 piece egg"),
        ("en", "a dozen and a half eggs", "18 piece egg"),
        ("en", "a pound and a half of salmon", "1.5 lb salmon"),
        ("en", "two and a half kilos of potatoes", "2.5 kg potato"),
        ("en", "three quarters of a pound of ham", "0.75 lb ham"),
        ("en", "1½ lb of ham", "1.5 lb ham"),
        ("en", "1-1/2 lb of ham", "1.5 lb ham"),
        ("en", "two apples and half a cabbage", "2 piece apple, 0.5 piece cabbage"),
        ("fr", "une demi-douzaine d'œufs", "6 piece egg"),
        ("fr", "deux douzaines d’huîtres", "24 piece oyster"),
        ("fr", "un litre et demi de lait", "1.5 l milk"),
        ("fr", "un demi-kilo de fraises", "0.5 kg strawberry"),
        ("fr", "deux melons et demi", "2.5 piece melon"),
        ("fr", "la moitié d'un chou", "0.5 piece cabbage"),
        ("ja", "キャベツ半分", "0.5 piece cabbage"),
        ("ja", "白菜4分の1", "0.25 piece napa_cabbage"),
        ("ja", "じゃがいも1キロ半", "1.5 kg potato"),
        ("ja", "卵半ダース", "6 piece egg"),
        ("zh", "一斤半猪肉", "0.75 kg pork"),
        ("zh", "半斤虾", "0.25 kg shrimp"),
        ("zh", "一打鸡蛋半个西瓜", "12 piece egg, 0.5 piece watermelon"),
        ("ko", "양배추 반 통", "0.5 piece cabbage"),
        ("ko", "돼지고기 한 근 반", "900 g pork"),
    ],
)
def test_reads_halves_and_dozens(language, text, expected):
    assert summarize_drafts(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "two large bottles of milk", "2 bottle milk"),
        ("en", "three heads of lettuce", "3 piece lettuce"),
        ("en", "33 cl of beer", "330 ml beer"),
        ("en", "bag of carrots", "1 bag carrot"),
        ("en", "two milk bottles", "2 bottle milk"),
        ("en", "a five pound bag of potatoes", "5 lb potato"),
        ("en", "two boxes of six eggs", "12 piece egg"),
        ("en", "two 500 gram packs of ground beef", "2 pack ground_beef"),
        ("fr", "une botte de radis", "1 bunch radish"),
        ("fr", "une livre de beurre", "500 g butter"),
        ("fr", "20 cl de crème fraîche", "200 ml creme_fraiche"),
        ("fr", "deux bouteilles de lait d'un litre", "2 bottle milk"),
        ("ja", "にんじん三本ほうれん草一束", "3 piece carrot, 1 bunch spinach"),
        ("ja", "6個入りの卵を2パック", "12 piece egg"),
        ("fr", "deux packs de six bouteilles de lait", "12 bottle milk"),
        ("zh", "一斤二两虾", "0.6 kg shrimp"),
        ("zh", "二两香菜", "100 g cilantro"),
        ("zh", "一大袋土豆", "1 bag potato"),
        ("zh", "买了个西瓜", "1 piece watermelon"),
        ("zh", "一把菠菜两根黄瓜", "1 bunch spinach, 2 piece cucumber"),
        ("ko", "대파 한 단 고등어 두 마리", "1 bunch japanese_leek, 2 piece mackerel"),
        ("ko", "1리터짜리 우유 두 팩", "2 pack milk"),
    ],
)
def test_reads_counters_and_containers(language, text, expected):
    assert summarize_drafts(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "two apples three onions", "2 piece apple, 3 piece onion"),
        ("en", "apples two onions three", "2 piece apple, 3 piece onion"),
        ("en", "apples three onions", "1 piece apple, 3 piece onion"),
        ("en", "two apples milk one litre", "2 piece apple, 1 l milk"),
        ("en", "milk two litres onions", "2 l milk, 1 piece onion"),
        ("en", "eggs, a dozen, and onions", "12 piece egg, 1 piece onion"),
        ("fr", "tomates un kilo citrons trois", "1 kg tomato, 3 piece lemon"),
        ("fr", "des pommes deux kilos et trois citrons", "2 kg apple, 3 piece lemon"),
        ("ja", "玉ねぎトマト3個", "1 piece onion, 3 piece tomato"),
        ("ja", "2個の玉ねぎと3個のトマト", "2 piece onion, 3 piece tomato"),
        ("ja", "玉ねぎとトマトを2個ずつ", "2 piece onion, 2 piece tomato"),
        ("zh", "鸡蛋六个牛奶两瓶", "6 piece egg, 2 bottle milk"),
        ("zh", "六个鸡蛋两瓶牛奶", "6 piece egg, 2 bottle milk"),
        ("zh", "苹果和橙子各三个", "3 piece apple, 3 piece orange"),
        ("ko", "두 개의 사과와 세 개의 양파", "2 piece apple, 3 piece onion"),
        ("ko", "사과두개양파세개", "2 piece apple, 3 piece onion"),
        ("zh", "橙子买了三斤香蕉买了五根", "1.5 kg orange, 5 piece banana"),
        ("fr", "un poulet d'un kilo deux et du sel", "1.2 kg chicken, 1 bag salt"),
    ],
)
def test_attaches_an_amount_before_or_after_its_food(language, text, expected):
    assert summarize_drafts(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "um so I just got back from Costco and I bought like uh three onions please"),
        ("en", "can you add three onions to the fridge thanks"),
        ("en", "I picked up a few things today three onions for 2 dollars"),
        ("fr", "euh alors ce matin chez Lidl j'ai pris trois oignons et voilà c'est tout"),
        ("fr", "ajoute trois oignons à 2 euros dans le frigo s'il te plaît"),
        ("ja", "えーと今日イオンで玉ねぎを3個買ってきました"),
        ("ja", "あのー冷蔵庫に198円の玉ねぎ3個追加しておいてください"),
        ("zh", "嗯那个我今天在盒马买了三个洋葱花了十块钱"),
        ("zh", "帮我把三个洋葱放进冰箱"),
        ("zh", "同事塞给我三个洋葱"),
        ("ko", "동생이 양파 세 개 보내줬어"),
        ("en", "Aldi haul three onions"),
        ("ko", "음 오늘 이마트에서 양파를 세 개 샀어요"),
        ("ko", "퇴근하면서 삼천 원에 양파 세 개 샀는데 냉장고에 추가해 줘"),
        ("en", "Sarah brought three onions on the way home"),
        ("en", "onions were two dollars a pound so three"),
        ("zh", "三个洋葱一共花了十五块"),
        ("ja", "玉ねぎが安かったから3つ買っちゃった"),
        ("ko", "양파가 좋아 보여서 세 개 넣어 놨어"),
    ],
)
def test_ignores_fillers_shops_and_prices(language, text):
    assert summarize_drafts(text, language) == "3 piece onion"


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "I spent $20 on onions"),
        ("en", "onions at $0.59 a pound"),
        ("en", "onions £1.20"),
        ("en", "onions for €3"),
        ("en", "onions for 99¢"),
        ("en", "onions 99p"),
        ("fr", "des oignons à 5 $"),
        ("fr", "des oignons à 1€20"),
        ("ja", "玉ねぎ￥198"),
        ("zh", "洋葱¥15"),
        ("ko", "양파 ₩3,000"),
    ],
)
def test_a_number_with_a_currency_sign_is_not_a_quantity(language, text):
    assert summarize_drafts(text, language) == "1 piece onion"


@pytest.mark.parametrize(
    ("language", "text"),
    [("en", "I paid 20 dollars for onions"), ("fr", "j'ai payé 20 € pour des oignons")],
)
def test_drafts_the_food_that_a_price_was_paid_for(language, text):
    assert summarize_drafts(text, language) == "1 piece onion"


def test_the_number_in_a_shop_name_is_not_a_quantity():
    assert summarize_drafts("7-Eleven onions", "en") == "1 piece onion"


def test_keeps_the_count_before_a_price():
    assert summarize_drafts("two $5 pizzas", "en") == "2 piece pizza"


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "at 5:30 I bought onions"),
        ("en", "onions best before 1/15"),
        ("en", "onions best before 1/5/2027"),
        ("en", "onions best before January 15"),
        ("en", "onions expire on Jan 15th, 2027"),
        ("en", "onions use by the 15th of January"),
        ("fr", "des oignons jusqu'au 15 janvier"),
        ("fr", "le 1er février j'ai acheté des oignons"),
        ("fr", "à 18h30 j'ai acheté des oignons"),
        ("fr", "à 18 h 30 j'ai acheté des oignons"),
        ("ja", "5時半に玉ねぎを買った"),
        ("zh", "五点半买了洋葱"),
        ("ko", "5시 반에 양파 샀어"),
    ],
)
def test_a_time_or_a_date_is_not_a_quantity(language, text):
    assert summarize_drafts(text, language) == "1 piece onion"


@pytest.mark.parametrize("language", ["en", "fr"])
@pytest.mark.parametrize("text", ["2 Mars", "Mars 2"])
def test_a_count_of_mars_bars_is_not_a_date(language, text):
    assert summarize_drafts(text, language).startswith("2 ")


@pytest.mark.parametrize("language", Language)
def test_milligrams_are_not_a_quantity(language):
    onion = load_foods()["onion"].names[language]

    assert summarize_drafts(f"{onion} 500mg", language) == "1 piece onion"


def test_a_number_of_400_digits_does_not_lose_the_other_items():
    text = f"trois oignons et un kilo {'9' * 400} de tomates"

    assert summarize_drafts(text, "fr").startswith("3 piece onion")


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "two bottles of 2% milk", "2 bottle low_fat_milk"),
        ("en", "a jar of five spice powder", "1 jar five_spice_powder"),
        ("en", "two cans of seven up", "2 can soda"),
        ("fr", "deux litres de lait demi-écrémé", "2 l low_fat_milk"),
        ("ja", "三つ葉二束", "2 bunch mitsuba"),
        ("ja", "七味唐辛子一瓶", "1 jar shichimi"),
        ("zh", "两斤五花肉一斤四季豆", "1 kg pork_belly, 0.5 kg green_bean"),
        ("zh", "三文鱼三百克八角一包", "300 g salmon, 1 pack star_anise"),
        ("ko", "삼겹살 삼백 그램 오이 다섯 개", "300 g pork_belly, 5 piece cucumber"),
        ("ko", "사과 네 개 오징어 두 마리", "4 piece apple, 2 piece squid"),
    ],
)
def test_keeps_numerals_inside_food_names(language, text, expected):
    assert summarize_drafts(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "two apples no wait three", "3 piece apple"),
        ("en", "two, no, three apples", "3 piece apple"),
        ("en", "two or three apples", "3 piece apple"),
        ("en", "two apples sorry three apples", "3 piece apple"),
        ("en", "two kilos of pears I mean apples", "2 kg apple"),
        ("en", "two apples actually three onions too", "2 piece apple, 3 piece onion"),
        ("fr", "deux kilos de pommes euh non trois", "3 kg apple"),
        ("ja", "りんご2個じゃなくて3個", "3 piece apple"),
        ("zh", "两个苹果不对三个", "3 piece apple"),
        ("ko", "사과 두 개 아니 세 개", "3 piece apple"),
    ],
)
def test_applies_a_correction(language, text, expected):
    assert summarize_drafts(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "three onions but I didn't get any milk", "milk"),
        ("fr", "trois oignons mais pas de lait", "lait"),
        ("ja", "玉ねぎ3個と牛乳は買わなかった", "牛乳"),
        ("zh", "三个洋葱牛奶没买", "牛奶"),
        ("ko", "양파 세 개 우유는 안 샀어", "우유"),
        ("en", "three onions but I didn't get two apples", "apples"),
        ("en", "couldn't find two litres of milk but got three onions", "milk"),
        ("fr", "trois oignons mais je n'ai pas pris deux litres de lait", "lait"),
        ("fr", "trois oignons mais je n'ai pas acheté de lait", "lait"),
        ("ja", "玉ねぎ3個と、りんご2個は買わなかった", "りんご"),
        ("zh", "三个洋葱两个苹果不要了", "苹果"),
        ("ko", "양파 세 개 사과 두 개는 안 샀어", "사과"),
        ("ko", "딸기는 비싸서 안 샀고 양파 세 개 샀어", "딸기"),
        ("fr", "trois oignons pour faire des pizzas", "pizzas"),
    ],
)
def test_lists_a_negated_food_as_skipped(language, text, expected):
    result = parse_transcript(text, Language(language))

    assert [draft.food_id for draft in result.draft_items] == ["onion"]
    assert result.skipped_lines == [expected]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "three onions but I didn't get milk or eggs"),
        ("en", "I couldn't find any milk or eggs or butter but got three onions"),
        ("en", "three onions but no milk or eggs"),
        ("en", "three onions but neither milk nor eggs"),
        ("fr", "trois oignons mais pas de lait ou de beurre"),
        ("fr", "trois oignons mais ni lait ni œufs"),
    ],
)
def test_a_negation_covers_every_alternative(language, text):
    assert summarize_drafts(text, language) == "3 piece onion"


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "two jars of ajvar and some injera", "2 jar Ajvar, 1 piece Injera"),
        ("fr", "deux kilos de topinambours et des crosnes", "2 kg Topinambours, 1 piece Crosnes"),
        ("ja", "ランブータン3個と独活を買った", "3 piece ランブータン, 1 piece 独活"),
        ("ja", "ずんだ2パック", "2 pack ずんだ"),
        ("zh", "两个榴莲和山竹", "2 piece 榴莲, 1 piece 山竹"),
        ("ko", "곤드레 두 봉지랑 람부탄을 샀어", "2 bag 곤드레, 1 piece 람부탄"),
    ],
)
def test_drafts_a_food_that_is_not_in_the_catalog(language, text, expected):
    assert summarize_drafts(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text", "expected_name", "expected_food_id"),
    [
        ("en", "two papaya yogurts", "Papaya yogurts", "yogurt"),
        ("en", "Ben & Jerry's ice cream", "Ben & Jerry's ice cream", "ice_cream"),
        ("en", "heirloom tomatoes", "Heirloom tomatoes", "tomato"),
        ("fr", "un jus de goyave", "Jus de goyave", "juice"),
        ("fr", "quatre yaourts à la papaye", "Yaourts à la papaye", "yogurt"),
        ("ja", "北海道産じゃがいも", "北海道産じゃがいも", "potato"),
        ("zh", "三个烟台苹果", "烟台苹果", "apple"),
        ("ko", "돼지고기 목살 한 근", "돼지고기 목살", "pork_shoulder"),
        ("ko", "유기농 우유 한 병", "유기농 우유", "milk"),
    ],
)
def test_keeps_a_compound_name_as_one_item(language, text, expected_name, expected_food_id):
    [draft] = parse_transcript(text, Language(language)).draft_items

    assert (draft.name, draft.food_id) == (expected_name, expected_food_id)


@pytest.mark.parametrize("numeral", ["百十1", "万万", "零分之一"])
def test_a_malformed_numeral_does_not_lose_the_other_items(numeral):
    assert summarize_drafts(f"三个洋葱和{numeral}", "zh").startswith("3 piece onion")


def test_source_text_is_the_part_that_names_the_item():
    result = parse_transcript("I got 2 kilos of Apples and eggs", Language.EN)

    assert [draft.source_text for draft in result.draft_items] == ["2 kilos of Apples", "eggs"]


def test_an_unknown_food_has_less_confidence_than_a_catalog_food():
    known, unknown = parse_transcript("two apples and two injera", Language.EN).draft_items

    assert unknown.confidence < known.confidence


@pytest.mark.parametrize("text", ["", " ", "um uh", "three", "0 eggs", "99999999999 eggs"])
def test_drafts_nothing_without_a_food_and_a_valid_quantity(text):
    assert parse_transcript(text, Language.EN).draft_items == []


@pytest.mark.parametrize(
    ("language", "template"),
    [
        ("en", "2 kg of {}"),
        ("fr", "2 kg de {}"),
        ("ja", "{}を2キロ"),
        ("zh", "两公斤{}"),
        ("ko", "{} 2킬로"),
    ],
)
def test_recognizes_every_catalog_name(language, template):
    foods = load_foods().values()

    summaries = [
        summarize_drafts(template.format(food.names[language]), language) for food in foods
    ]

    assert summaries == [f"2 kg {food.id}" for food in foods]


@pytest.mark.parametrize("language", Language)
@settings(derandomize=True, max_examples=60, deadline=FUZZ_DEADLINE, database=None)
@given(data=st.data())
def test_any_transcript_gives_drafts_with_a_name_and_a_bounded_quantity(language, data):
    terms = [term for term, _ in load_lexicon(language).list_meanings()]
    names = [food.names[language] for food in load_foods().values()]
    numerals = st.text("0123456789.,/一二两十百千点分の之零이십백", max_size=6)
    fragments = st.sampled_from(terms) | st.sampled_from(names) | numerals | st.text(max_size=4)
    text = data.draw(st.sampled_from(["", " "])).join(data.draw(st.lists(fragments, max_size=20)))

    drafts = parse_transcript(text, language).draft_items

    assert all(draft.name.strip() and 0 < draft.quantity <= 1_000_000 for draft in drafts)
