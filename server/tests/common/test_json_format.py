from common.json_format import render_json


def test_nested_keys_are_camelized_and_values_kept():
    data = {"round_list": [{"round_format": "best_ball"}]}

    assert render_json(data) == b'{"roundList":[{"roundFormat":"best_ball"}]}'


def test_recurring_dict_is_rendered_at_each_position():
    first, second = {"in_count": 1}, {"in_count": 2}

    assert render_json([first, second, first]) == b'[{"inCount":1},{"inCount":2},{"inCount":1}]'
