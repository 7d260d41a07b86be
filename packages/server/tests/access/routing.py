import re
from uuid import UUID


def find_rule(app, request_line):
    """Return the method of a row's request, and the URL rule that serves it."""
    method, url = request_line.split()
    path = re.sub(r"\$\w+", str(UUID(int=0)), url.partition("?")[0])
    rule, _ = app.url_map.bind("localhost").match(path, method, return_rule=True)
    return method, rule
