"""The built wheel, installed outside the checkout. Its dependencies come from this environment."""

import os
import re
import subprocess
import sys
from pathlib import Path

import pytest

from tests.support.databases import create_empty_database
from tests.support.production import create_environment, run_server

PROJECT_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    build_arguments = ["hatchling", "build", "--target", "wheel", "--directory", directory]
    subprocess.run([sys.executable, "-m", *build_arguments], cwd=PROJECT_DIRECTORY, check=True)
    (wheel_path,) = directory.glob("*.whl")
    install_arguments = ["pip", "install", "--no-index", "--no-deps", "--no-compile", "--target", "site"]
    subprocess.run([sys.executable, "-m", *install_arguments, wheel_path], cwd=directory, check=True)
    return directory / "site"


@pytest.fixture(scope="module")
def installed_server(install_directory, tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("data")
    command = [install_directory / "bin" / "fieldteller"]
    with create_empty_database(data_directory) as database_url:
        environment = create_environment(data_directory, database_url, PYTHONPATH=str(install_directory))
        subprocess.run(
            [*command, "migrate"], env={**os.environ, **environment}, cwd=data_directory, check=True
        )
        with run_server(environment, command=command) as server:
            yield server


def list_package_files(directory):
    paths = (path for path in (directory / "fieldteller").rglob("*") if path.is_file())
    return {path.relative_to(directory) for path in paths if "__pycache__" not in path.parts}


def test_installed_package_takes_precedence_over_the_checkout(install_directory, tmp_path):
    command = [sys.executable, "-c", "import fieldteller; print(fieldteller.__file__)"]
    environment = {**os.environ, "PYTHONPATH": str(install_directory)}

    output = subprocess.check_output(command, env=environment, cwd=tmp_path, text=True)

    assert output.startswith(str(install_directory))


def test_wheel_holds_every_file_of_the_package(install_directory):
    assert list_package_files(install_directory) == list_package_files(PROJECT_DIRECTORY)


def test_installed_wheel_migrates_to_a_ready_server(installed_server):
    assert installed_server.client.get("/ready").status_code == 200


def test_installed_wheel_serves_the_back_office_with_its_assets(installed_server):
    page = installed_server.client.get("/admin/sign-in").raise_for_status()

    asset_paths = re.findall(r'(?:href|src)="(/admin/static/[^"]+)"', page.text)

    assert {installed_server.client.get(path).status_code for path in asset_paths} == {200}
