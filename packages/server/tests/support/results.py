A_WINS = [{"a": 21, "b": 12}, {"a": 22, "b": 20}]
B_WINS = [{"a": 12, "b": 21}, {"a": 20, "b": 22}]


def put_result(client, user, match, **fields):
    body = {"version": match.version, "status": "finished", "games": A_WINS} | fields
    return client.put(f"/organiser/matches/{match.id}/result", user=user, json=body)


def delete_result(client, user, match):
    return client.delete(f"/organiser/matches/{match.id}/result?version={match.version}", user=user)
