"""Searches everything that the server stores, without knowing the schema."""

import gzip

from sqlalchemy import Text, cast, func, select

from featherline.core.database import db
from featherline.core.resources import get_redis, get_settings

GZIP_MAGIC_NUMBER = b"\x1f\x8b"
REDIS_READ_COMMANDS = {
    b"string": ["GET"],
    b"list": ["LRANGE", 0, -1],
    b"set": ["SMEMBERS"],
    b"zset": ["ZRANGE", 0, -1],
    b"hash": ["HGETALL"],
}


def find_matching_columns(pattern):
    """Return `table.column` for each column that has a value whose text matches the regular expression."""
    return {
        str(column)
        for table in db.metadata.tables.values()
        for row in db.session.execute(select(*(cast(column, Text) for column in table.columns)))
        for column, value in zip(table.columns, row, strict=True)
        if value and pattern.search(value)
    }


def find_matching_redis_keys(pattern):
    return [key for key in get_redis().scan_iter() if pattern.search(f"{key} {read_redis_value(key)}")]


def read_redis_value(key):
    command, *arguments = REDIS_READ_COMMANDS[get_redis().type(key)]
    value = get_redis().execute_command(command, key, *arguments)
    if isinstance(value, bytes) and GZIP_MAGIC_NUMBER in value:
        return gzip.decompress(value[value.index(GZIP_MAGIC_NUMBER) :])
    return value


def list_media_files():
    return set(get_settings().media_directory.iterdir())


def list_referencing_columns(*table_names):
    return [
        foreign_key.parent
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in table_names
    ]


def count_rows(*conditions):
    return db.session.scalar(select(func.count()).where(*conditions))
