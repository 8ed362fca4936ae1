import json


def get_account_token(client):
    return client.get("/account").json()["accountToken"]


def submit_receipt(client, store, receipt, pack_id="credits_10"):
    body = {"store": store, "packId": pack_id, "receipt": receipt}
    return client.post("/purchases/verify", json=body)


def build_fake_receipt(account_token, transaction_id):
    fields = {"transactionId": transaction_id, "packId": "credits_10"}
    return json.dumps({**fields, "accountToken": account_token})


def buy_credits(client, transaction_id):
    receipt = build_fake_receipt(get_account_token(client), transaction_id)
    return submit_receipt(client, "apple", receipt)
