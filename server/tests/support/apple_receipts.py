"""Signed transactions under a generated certificate chain shaped like Apple's."""

import base64
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from jose import jwt

from proofline.core.clock import get_current_time
from tests.support.platform_keys import encode_private_key

BUNDLE_ID = "com.proofline.app"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def build_name(common_name):
    return x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])


def build_certificate(name, key, issuer_name, issuer_key, marker_oid=None):
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    authority_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(build_name(name))
        .issuer_name(build_name(issuer_name))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=1))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(authority_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, SHA256()).public_bytes(Encoding.DER)


class ReceiptSigner:
    def __init__(self):
        root_key, ca_key, leaf_key = (ec.generate_private_key(ec.SECP256R1()) for _ in range(3))
        self.private_key = encode_private_key(leaf_key)
        self.root_certificate = build_certificate("Root", root_key, "Root", root_key)
        self.chain = [
            build_certificate("Leaf", leaf_key, "CA", ca_key, LEAF_OID),
            build_certificate("CA", ca_key, "Root", root_key, INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def sign_transaction(self, account_token, **overrides):
        payload = {
            "transactionId": "2000000001",
            "bundleId": BUNDLE_ID,
            "productId": "credits_10",
            "type": "Consumable",
            "quantity": 1,
            "appAccountToken": account_token,
            "environment": "Production",
            "signedDate": int(get_current_time().timestamp() * 1000),
            **overrides,
        }
        headers = {"x5c": [base64.b64encode(certificate).decode() for certificate in self.chain]}
        return jwt.encode(payload, self.private_key, algorithm="ES256", headers=headers)
