import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import IPv4Address

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.providers.replies import build_request, build_responses_body, capture_failure


def create_self_signed_pem(ip_address):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={ip_address}")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(IPv4Address(ip_address))]), False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return certificate.public_bytes(pem) + key_bytes


@pytest.fixture
def serve_tls(server, tmp_path, monkeypatch):
    def serve_certificate(certificate_address, is_trusted):
        pem_path = tmp_path / "server.pem"
        pem_path.write_bytes(create_self_signed_pem(certificate_address))
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        context.load_cert_chain(pem_path)
        server.socket = context.wrap_socket(server.socket, server_side=True)
        server.url = server.url.replace("http:", "https:")
        server.queue_response(build_responses_body("Hi"))
        if is_trusted:
            monkeypatch.setenv("REQUESTS_CA_BUNDLE", str(pem_path))

    return serve_certificate


def test_accepts_a_trusted_certificate(serve_tls, create_provider_client):
    serve_tls("127.0.0.1", is_trusted=True)

    assert create_provider_client().generate_text(build_request()).text == "Hi"


@pytest.mark.parametrize(
    ("certificate_address", "is_trusted"),
    [("127.0.0.1", False), ("127.0.0.2", True)],
    ids=["untrusted", "issued for another host"],
)
def test_sends_no_key_to_a_server_with_a_bad_certificate(
    server, serve_tls, create_provider_client, certificate_address, is_trusted
):
    serve_tls(certificate_address, is_trusted)

    assert capture_failure(create_provider_client()).reason == "unreachable"
    assert server.requests == []
