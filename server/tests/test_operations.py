import re

import pytest
from pydantic_core import PydanticUndefined

from dev.processes import SERVER_DIRECTORY
from proofline.core.settings import Settings, load_settings
from proofline.worker import TASKS, create_worker

VARIABLE_NAMES = [name.upper() for name in Settings.model_fields]
REQUIRED_VARIABLES = {
    "DATABASE_URL": "mysql+pymysql://proofline@db.example/proofline",
    "REDIS_URL": "redis://redis.example/0",
    "SECRET_KEY": "k" * 32,
    "SMTP_HOST": "smtp.example",
    "MAIL_SENDER": "codes@proofline.example",
    "LLM_BASE_URL": "https://models.example/v1",
    "LLM_MODEL": "model",
    "LLM_PROVIDER_NAME": "Example",
}


@pytest.fixture
def environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name in VARIABLE_NAMES:
        monkeypatch.setenv(name, REQUIRED_VARIABLES.get(name, ""))
    return monkeypatch


def test_example_file_lists_every_setting_with_its_default():
    example_text = (SERVER_DIRECTORY / ".env.example").read_text("utf-8")

    values = dict(re.findall(r"^(?:# )?([A-Z_]+)=(.*)$", example_text, re.MULTILINE))

    assert values == {
        name.upper(): "" if field.default in (None, PydanticUndefined) else str(field.default)
        for name, field in Settings.model_fields.items()
    }


def test_operations_page_describes_every_setting():
    page_text = (SERVER_DIRECTORY.parent / "docs/operations.md").read_text("utf-8")

    assert [name for name in VARIABLE_NAMES if f"`{name}`" not in page_text] == []


def test_required_variables_suffice(environment):
    assert load_settings().llm_model == REQUIRED_VARIABLES["LLM_MODEL"]


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_exits_with_its_name(environment, name):
    environment.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


def test_short_secret_exits_without_printing_it(environment):
    environment.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match="SECRET_KEY") as exit_info:
        load_settings()

    assert "hunter2" not in str(exit_info.value)


def test_only_draft_tasks_use_the_drafts_queue():
    names = {task.name for task in TASKS if task.queue_name == "drafts"}

    assert names == {"run_draft", "fail_overdue_drafts"}


def test_schedule_sends_each_periodic_task_to_its_queue(base_runtime):
    schedule = create_worker(base_runtime).conf.beat_schedule

    assert {name: entry["options"]["queue"] for name, entry in schedule.items()} == {
        task.name: task.queue_name for task in TASKS if task.name != "run_draft"
    }
