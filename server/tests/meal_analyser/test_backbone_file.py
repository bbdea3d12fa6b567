import hashlib
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread
from types import SimpleNamespace

import pytest

from bluebell.meals.analyser import backbone_file
from bluebell.meals.analyser.backbone_file import BackboneFileError, download_backbone_file
from dev.meal_analyser import ensure_backbone

CONTENT = b"model"


@pytest.fixture
def base_url(tmp_path, monkeypatch):
    (tmp_path / "model").write_bytes(CONTENT)
    (tmp_path / "other").write_bytes(b"other")
    monkeypatch.setattr(backbone_file, "BACKBONE_SHA256", hashlib.sha256(CONTENT).hexdigest())
    monkeypatch.setenv("NO_PROXY", "127.0.0.1")
    with HTTPServer(("127.0.0.1", 0), partial(SimpleHTTPRequestHandler, directory=tmp_path)) as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_backbone_is_downloaded_once(base_url, tmp_path):
    path = tmp_path / "cache" / "backbone.tflite"

    download_backbone_file(path, f"{base_url}/model")
    download_backbone_file(path, f"{base_url}/missing")

    assert path.read_bytes() == CONTENT


@pytest.mark.parametrize(("name", "message"), [("other", "SHA-256"), ("missing", "Cannot download")])
def test_failed_download_leaves_no_file(base_url, tmp_path, name, message):
    with pytest.raises(BackboneFileError, match=message):
        download_backbone_file(tmp_path / "cache" / "backbone.tflite", f"{base_url}/{name}")

    assert list((tmp_path / "cache").iterdir()) == []


def test_dev_entry_names_the_setting_in_one_line_when_the_file_is_missing(tmp_path, capsys):
    ensure_backbone(SimpleNamespace(meal_backbone_path=tmp_path / "missing.tflite"))

    [line] = capsys.readouterr().err.splitlines()
    assert "MEAL_BACKBONE_PATH" in line
