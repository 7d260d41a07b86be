from collections import Counter

from featherline.core.schemas import Schema


def list_subclasses(base_class):
    return {descendant for child in base_class.__subclasses__() for descendant in (child, *list_subclasses(child))}


def find_duplicates(names):
    return [name for name, count in Counter(names).items() if count > 1]


def test_schema_names_are_unique(app):
    """OpenAPI components are named by class, so a duplicate would give a route another route's type."""
    schemas = [schema for schema in list_subclasses(Schema) if schema.__module__.startswith("featherline.")]

    assert find_duplicates(schema.__name__ for schema in schemas) == []


def test_operation_names_are_unique(app):
    assert find_duplicates(view.__name__ for view in app.view_functions.values()) == []
