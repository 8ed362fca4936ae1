"""Generated keys that stand in for Apple's and Google's."""

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jose import jwk


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def generate_rsa_key():
    return encode_private_key(rsa.generate_private_key(public_exponent=65537, key_size=2048))


def get_public_jwk(private_key, algorithm):
    return jwk.construct(private_key, algorithm).public_key().to_dict()


RSA_KEY = generate_rsa_key()
EC_KEY = encode_private_key(ec.generate_private_key(ec.SECP256R1()))
