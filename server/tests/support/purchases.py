def get_account_token(client):
    return client.get("/account").json()["accountToken"]


def submit_receipt(client, store, receipt, pack_id="credits_10"):
    body = {"store": store, "packId": pack_id, "receipt": receipt}
    return client.post("/purchases/verify", json=body)
