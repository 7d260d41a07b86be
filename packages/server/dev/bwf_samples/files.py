import json

from featherline.modules.bwf_import.importer import SourceFile


def build_source_file(name: str, document: object) -> SourceFile:
    """Wrap a JSON value, or the bytes of a file, for `import_files`."""
    data = document if isinstance(document, bytes) else json.dumps(document).encode()
    return SourceFile(name, len(data), lambda: data)
