"""A path is the tuple of keys and indexes that leads to a value in a JSON document."""

from copy import deepcopy


def list_paths(value, path=()):
    """Yields the path of every value nested in `value`, with that value."""
    if isinstance(value, dict | list):
        for key, item in value.items() if isinstance(value, dict) else enumerate(value):
            yield (*path, key), item
            yield from list_paths(item, (*path, key))


def replace_value(document, path, value):
    """Returns a copy of `document` with `value` at `path`."""
    result = parent = deepcopy(document)
    for key in path[:-1]:
        parent = parent[key]
    parent[path[-1]] = value
    return result
