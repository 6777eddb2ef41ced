"""Enumerations shared by the catalog, the API and recognition."""

from enum import StrEnum


class Language(StrEnum):
    JA = "ja"
    EN = "en"
    ZH = "zh"
    FR = "fr"
    KO = "ko"


class Location(StrEnum):
    FRIDGE = "fridge"
    FREEZER = "freezer"
    PANTRY = "pantry"
    OTHER = "other"


class Unit(StrEnum):
    PIECE = "piece"
    PACK = "pack"
    BAG = "bag"
    BOTTLE = "bottle"
    CAN = "can"
    JAR = "jar"
    BOX = "box"
    BUNCH = "bunch"
    LOAF = "loaf"
    SLICE = "slice"
    G = "g"
    KG = "kg"
    OZ = "oz"
    LB = "lb"
    ML = "ml"
    L = "l"


class Category(StrEnum):
    """A food's category and shopping aisle, in aisle order."""

    VEGETABLES = "vegetables"
    FRUIT = "fruit"
    MEAT = "meat"
    SEAFOOD = "seafood"
    DAIRY = "dairy"
    CHILLED = "chilled"
    BAKERY = "bakery"
    GRAINS = "grains"
    CANNED = "canned"
    CONDIMENTS = "condiments"
    SPICES = "spices"
    SNACKS = "snacks"
    DRINKS = "drinks"
    FROZEN = "frozen"


class Allergen(StrEnum):
    """The EU's 14 allergen groups, then the items of Japan's list that no group contains."""

    GLUTEN = "gluten"
    CRUSTACEAN = "crustacean"
    EGG = "egg"
    FISH = "fish"
    PEANUT = "peanut"
    SOY = "soy"
    MILK = "milk"
    TREE_NUT = "tree_nut"
    CELERY = "celery"
    MUSTARD = "mustard"
    SESAME = "sesame"
    SULPHITE = "sulphite"
    LUPIN = "lupin"
    MOLLUSC = "mollusc"

    BUCKWHEAT = "buckwheat"
    BEEF = "beef"
    PORK = "pork"
    CHICKEN = "chicken"
    GELATIN = "gelatin"
    APPLE = "apple"
    BANANA = "banana"
    KIWI = "kiwi"
    ORANGE = "orange"
    PEACH = "peach"
    YAM = "yam"
