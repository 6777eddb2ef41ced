from io import BytesIO
from pathlib import Path

from PIL import Image

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"


def create_jpeg():
    buffer = BytesIO()
    Image.new("RGB", (64, 64), "white").save(buffer, "JPEG")
    return buffer.getvalue()


def post_media(client, user, content):
    return client.post("/media", files={"file": ("upload", content)}, headers=user.headers)


def upload_file(client, user, content=None):
    return post_media(client, user, content or create_jpeg()).json()["fileRef"]


def post_job(client, user, **body):
    return client.post("/scan-jobs", json=body, headers=user.headers)


def start_job(client, user, kind="receipt", content=None):
    return post_job(client, user, kind=kind, fileRef=upload_file(client, user, content)).json()[
        "id"
    ]


def get_job(client, user, job_id):
    return client.get(f"/scan-jobs/{job_id}", headers=user.headers).json()


def get_scans_left(client, user):
    return client.get("/sync", headers=user.headers).json()["entitlements"]["scansLeft"]
