from ripely.recognition.layout import TextBox, group_rows


def create_box(text, left, center_y, width=100, slope=0.0):
    return TextBox(text, left, center_y - 10, left + width, center_y + 10, slope=slope)


def list_row_texts(boxes):
    return [row.text for row in group_rows(boxes)]


def test_orders_rows_from_the_top_and_boxes_from_the_left():
    boxes = [create_box("2.00", 400, 41), create_box("EGGS", 0, 40), create_box("MILK", 0, 10)]

    assert list_row_texts(boxes) == ["MILK", "EGGS 2.00"]


def test_follows_the_slope_of_the_text():
    boxes = [
        create_box("MILK", 0, 10, slope=0.06),
        create_box("EGGS", 0, 34, slope=0.06),
        create_box("1.00", 400, 34, slope=0.06),
        create_box("2.00", 400, 58, slope=0.06),
    ]

    assert list_row_texts(boxes) == ["MILK 1.00", "EGGS 2.00"]


def test_a_box_between_two_rows_joins_the_nearer():
    boxes = [create_box("MILK", 0, 10), create_box("EGGS", 0, 30), create_box("2.00", 400, 22)]

    assert list_row_texts(boxes) == ["MILK", "EGGS 2.00"]


def test_stacked_boxes_stay_in_separate_rows():
    boxes = [create_box("MILK", 0, 10), create_box("EGGS", 0, 20)]

    assert list_row_texts(boxes) == ["MILK", "EGGS"]
